import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { getRouteQueryOptions } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';

type Props = ComponentProps<typeof Avatar> & { size: number };

function PhotoAvatar({ photoId, ...props }: Props & { photoId: string }): ReactElement {
  // A changed photo has a new id, so a fetched one is never fetched again.
  const { data } = useQuery({
    ...getRouteQueryOptions(useUserScope(), 'getProfilePhoto', { photoId }),
    staleTime: 'static',
  });
  const { size } = props;
  return data ? (
    <Image source={data.dataUri} accessibilityLabel="" style={{ width: size, height: size, borderRadius: size / 2 }} />
  ) : (
    <Avatar {...props} />
  );
}

/** The profile photo, or initials while there is none. */
export function ProfileAvatar({ photoId, ...props }: Props & { photoId: string | null }): ReactElement {
  return photoId ? <PhotoAvatar photoId={photoId} {...props} /> : <Avatar {...props} />;
}
