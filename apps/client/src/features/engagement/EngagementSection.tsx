import type { Comment } from '@childcare/core/engagement/comment.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useLiveRoutes } from '../../api/useChannels';
import { Button } from '../../ui/Button';
import { RowsSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useToday } from '../reading/useToday';
import { AudienceButton } from './AudienceButton';
import { CommentRow } from './CommentRow';
import { CommentCountButton, LikeButton } from './EngagementButtons';
import { ENGAGEMENT_ROUTES } from './engagementWrites';
import { useComments } from './useComments';
import { useMarkRead } from './useMarkRead';

interface Props {
  document: DocumentView;
  /** Undefined when the document takes no comments. */
  onReply?(comment: Comment): void;
}

function CommentPrivacyNote(): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={5} style={styles.note}>
      <Lock size={13} color={colors.textSecondary} />
      <Text
        variant="caption"
        color="textSecondary"
        aria-label="Only you and the educators see your comments"
        style={styles.note}
      >
        Only you and the educators
      </Text>
    </Row>
  );
}

export function EngagementSection({ document, onReply }: Props): ReactElement {
  const today = useToday();
  const { query, comments, deleteComment } = useComments(document.id);
  const { staffDetails } = document;
  useLiveRoutes([`doc:${document.id}`], ENGAGEMENT_ROUTES);
  useMarkRead(document.id);

  return (
    <Column gap={4}>
      <Row wraps gap={0} style={styles.bar}>
        <Row gap={4} style={styles.counts}>
          <LikeButton document={document} disabled={document.status !== 'published'} />
          <CommentCountButton count={document.commentCount} />
        </Row>
        {staffDetails ? !staffDetails.staffOnly && <AudienceButton docId={document.id} /> : <CommentPrivacyNote />}
      </Row>
      {document.commentCount > 0 && (
        <QueryBoundary query={query} subject="the comments" skeleton={<RowsSkeleton rowCount={1} />}>
          {() => null}
        </QueryBoundary>
      )}
      <Column role="list" aria-label="Comments" gap={16}>
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            comment={comment}
            today={today}
            onReply={staffDetails && onReply ? () => onReply(comment) : undefined}
            onDelete={() => void deleteComment(comment)}
          />
        ))}
      </Column>
      {query.hasNextPage && (
        <Button
          label="Show more comments"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  counts: { marginLeft: -8 },
  note: { flexShrink: 1 },
});
