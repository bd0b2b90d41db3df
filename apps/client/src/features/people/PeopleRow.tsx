import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProfileAvatar } from './ProfileAvatar';

interface Props {
  name: string;
  photoId: string | null;
  details: string[];
  /** An extra column that only computers have space for. */
  wideDetail: string;
  badge: ReactNode;
  onPress(): void;
}

/** A two-line row on phones and tablets, and a table row on computers. */
export function PeopleRow({ name, photoId, details, wideDetail, badge, onPress }: Props): ReactElement {
  if (useLayout() !== 'computer') {
    return (
      <ListRow
        title={name}
        subtitle={details.join(' · ')}
        leading={<ProfileAvatar photoId={photoId} name={name} size={44} />}
        trailing={badge || undefined}
        onPress={onPress}
      />
    );
  }
  const columns = (
    <Row gap={16} style={{ flex: 2.4 }}>
      {[...details, wideDetail].map((detail, index) => (
        <Text key={index} color="textSecondary" numberOfLines={1} style={{ flex: 1 }}>
          {detail}
        </Text>
      ))}
      <Row style={{ width: 80, justifyContent: 'flex-end' }}>{badge}</Row>
    </Row>
  );
  return (
    <ListRow
      title={name}
      leading={<ProfileAvatar photoId={photoId} name={name} size={34} />}
      trailing={columns}
      onPress={onPress}
    />
  );
}
