import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '@childcare/core/dates/formatDate.ts';
import { canDeleteComment } from '@childcare/core/engagement/comment.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useProfile } from '../../app/contexts';
import { Avatar } from '../../ui/Avatar';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FONTS, MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { Today } from '../reading/useToday';
import { PendingBadge } from '../sync/PendingBadge';
import type { ThreadComment } from './useComments';

interface Props {
  comment: ThreadComment;
  today: Today;
  onReply?(): void;
  onDelete(): void;
}

function formatCommentTime(createdAt: string, today: Today): string {
  const date = getCalendarDate(new Date(createdAt), today.timeZone);
  const time = formatTime(createdAt, today.timeZone);
  return date === today.date ? time : `${formatRelativeDate(date, today.date)}, ${time}`;
}

function CommentAction({
  label,
  description,
  onPress,
}: {
  label: string;
  description: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-label={description} onPress={onPress} style={styles.action}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function CommentRow({ comment, today, onReply, onDelete }: Props): ReactElement {
  const profile = useProfile();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { author, familyUser, unsentEntry } = comment;
  const isOwn = author.id === profile.userId;
  const isStaffViewer = profile.role !== 'parent';
  const isReplyToFamily = familyUser !== null && familyUser.id !== author.id;
  const details = [
    formatCommentTime(comment.createdAt, today),
    isStaffViewer && isReplyToFamily && `To ${familyUser.name}`,
  ];
  const canReply = onReply && !isOwn && !unsentEntry;
  const canDelete = canDeleteComment(profile, author.id);

  return (
    <Row gap={10} role="listitem" style={[styles.row, comment.parentCommentId !== null && styles.reply]}>
      <Avatar name={isOwn ? profile.name : author.name} size={32} />
      <Column fills>
        <Row wraps gap={6}>
          <Text variant="strong">{isOwn ? 'You' : author.name}</Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {unsentEntry && <PendingBadge hasFailed={unsentEntry.status === 'failed'} />}
        </Row>
        {comment.deleted ? (
          <Text color="textSecondary" style={styles.removedText}>
            Comment removed
          </Text>
        ) : (
          <Text selectable>{comment.text}</Text>
        )}
        {unsentEntry?.status === 'failed' && unsentEntry.errorCode !== null && (
          <Text variant="caption" color="error">
            {getErrorCodeMessage(unsentEntry.errorCode)}
          </Text>
        )}
        {!comment.deleted && (canReply || canDelete) && (
          <Row style={styles.actions}>
            {canReply && <CommentAction label="Reply" description={`Reply to ${author.name}`} onPress={onReply} />}
            {canDelete && (
              <CommentAction
                label="Delete"
                description={isOwn ? 'Delete your comment' : `Delete ${author.name}’s comment`}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )}
          </Row>
        )}
      </Column>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this comment?"
          message="It can’t be brought back."
          confirmLabel="Delete comment"
          isDestructive
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            onDelete();
          }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  reply: { marginLeft: 42 },
  removedText: { fontFamily: FONTS.italic },
  actions: { marginTop: -8, marginBottom: -12 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
