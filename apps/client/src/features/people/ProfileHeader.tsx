import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ProfileHeader({
  name,
  subtitle,
  isArchived,
}: {
  name: string;
  subtitle: string;
  isArchived: boolean;
}): ReactElement {
  return (
    <Row gap={14}>
      <Avatar name={name} size={64} />
      <Column fills gap={2} style={{ alignItems: 'flex-start' }}>
        <Text variant="display" role="heading">
          {name}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
        {isArchived && <Badge label="Archived" />}
      </Column>
    </Row>
  );
}
