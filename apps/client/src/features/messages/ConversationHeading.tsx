import type { Contact } from '@childcare/core/messages/conversation.ts';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function describeTopic({ child }: Contact): string {
  return `About ${child.name} · ${child.roomName}`;
}

export function ConversationHeading({ contact }: { contact: Contact }): ReactElement {
  return (
    <Row gap={10} style={{ flexShrink: 1 }}>
      <Avatar name={contact.user.name} size={38} />
      <Column style={{ flexShrink: 1 }}>
        <Text variant="button" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {contact.user.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {describeTopic(contact)}
        </Text>
      </Column>
    </Row>
  );
}
