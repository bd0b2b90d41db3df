import { formatTimeOrDate } from '@childcare/core/dates/formatDate.ts';
import type { Conversation } from '@childcare/core/messages/conversation.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile, useUserRecords } from '../../app/contexts';
import { isUnsent } from '../../sync/outboxEntry';
import { useOutboxEntries } from '../../sync/useOutbox';
import { Avatar } from '../../ui/Avatar';
import { CountBadge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Today } from '../reading/useToday';
import { PendingBadge } from '../sync/PendingBadge';
import { describeTopic } from './ConversationHeading';
import { messageDraftCollection } from './messageDraftCollection';

interface Props {
  conversation: Conversation;
  isSelected: boolean;
  today: Today;
  onPress(): void;
}

export function ConversationRow({ conversation, isSelected, today, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { userId } = useProfile();
  const { id, user, unreadCount, lastMessage } = conversation;
  const draftText = useUserRecords(messageDraftCollection)[id];
  const unsentEntries = useOutboxEntries('sendMessage').filter(
    (entry) => entry.input.conversationId === id && isUnsent(entry),
  );
  const unsentText = unsentEntries.at(-1)?.input.text;
  const isUnread = unreadCount > 0;

  function getPreviewText(): string {
    if (draftText && !isUnread && !isSelected) {
      return `Draft: ${draftText}`;
    }
    if (unsentText || lastMessage?.senderId === userId) {
      return `You: ${unsentText ?? lastMessage?.excerpt}`;
    }
    return lastMessage?.excerpt ?? '';
  }

  return (
    <Touchable onPress={onPress} aria-current={isSelected} style={[styles.row, isSelected && styles.selectedRow]}>
      <Avatar name={user.name} size={48} />
      <Column fills gap={1}>
        <Row>
          <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
            {user.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {lastMessage && formatTimeOrDate(lastMessage.sentAt, today.date, today.timeZone)}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {describeTopic(conversation)}
          {!conversation.isWritable && ' · Read-only'}
        </Text>
        <Row>
          <Text
            variant={isUnread ? 'strong' : 'body'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={{ flex: 1 }}
          >
            {getPreviewText()}
          </Text>
          {unsentText !== undefined && (
            <PendingBadge hasFailed={unsentEntries.some(({ status }) => status === 'failed')} />
          )}
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  selectedRow: { backgroundColor: tones.green.tint },
}));
