import type { DocumentSummary } from '@childcare/core/reading/documentView.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../app/contexts';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useLike } from './useLike';

export function LikeButton({ document, disabled }: { document: DocumentSummary; disabled?: boolean }): ReactElement {
  const { colors } = useTheme();
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const { isLiked, likeCount, toggleLike } = useLike(document);
  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      disabled={disabled || !canWrite}
      onPress={() => void toggleLike()}
      style={styles.button}
    >
      <Heart size={20} color={isLiked ? colors.like : colors.textSecondary} fill={isLiked ? colors.like : 'none'} />
      <Text variant="strong">{likeCount}</Text>
    </Touchable>
  );
}

/** Without `onPress` it only shows the count. */
export function CommentCountButton({ count, onPress }: { count: number; onPress?(): void }): ReactElement {
  const { colors } = useTheme();
  const label = formatCount(count, 'comment');
  const content = (
    <>
      <MessageCircle size={20} color={colors.textSecondary} />
      <Text variant="strong">{count}</Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {content}
    </Touchable>
  ) : (
    <Row accessible role="img" aria-label={label} style={styles.button}>
      {content}
    </Row>
  );
}

/** The small counts of a list row. */
export function EngagementTotals({ document }: { document: DocumentSummary }): ReactElement {
  const { colors } = useTheme();
  const { likeCount } = useLike(document);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatCount(likeCount, 'like')}, ${formatCount(document.commentCount, 'comment')}`}
      gap={5}
    >
      <Heart size={16} color={colors.textSecondary} />
      <Text variant="label" style={styles.likeTotal}>
        {likeCount}
      </Text>
      <MessageCircle size={16} color={colors.textSecondary} />
      <Text variant="label">{document.commentCount}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  likeTotal: { marginRight: 8 },
});
