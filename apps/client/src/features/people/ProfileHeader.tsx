import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../app/contexts';
import { Badge } from '../../ui/Badge';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfilePhotoSheet, type PhotoSubject } from './ProfilePhotoSheet';

interface Props {
  name: string;
  subtitle: string;
  isArchived: boolean;
  subject: PhotoSubject;
  photoId: string | null;
}

export function ProfileHeader({ name, subtitle, isArchived, subject, photoId }: Props): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const [isChangingPhoto, setIsChangingPhoto] = useState(false);
  const avatar = <ProfileAvatar name={name} photoId={photoId} size={64} />;
  return (
    <Row gap={14}>
      {isAdmin ? (
        <Touchable
          aria-label={photoId ? 'Change profile photo' : 'Add profile photo'}
          onPress={() => setIsChangingPhoto(true)}
        >
          {avatar}
          <View style={{ position: 'absolute', right: -4, bottom: -4 }}>
            <IconTile icon={Camera} tone="neutral" size={28} />
          </View>
        </Touchable>
      ) : (
        avatar
      )}
      <Column fills gap={2} style={{ alignItems: 'flex-start' }}>
        <Text variant="display" role="heading">
          {name}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
        {isArchived && <Badge label="Archived" />}
      </Column>
      {isChangingPhoto && (
        <ProfilePhotoSheet subject={subject} hasPhoto={photoId !== null} onClose={() => setIsChangingPhoto(false)} />
      )}
    </Row>
  );
}
