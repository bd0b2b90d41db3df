import { formatTime } from '@childcare/core/dates/formatDate.ts';
import type { TimelineItem } from '@childcare/core/reading/documentView.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CommentCountButton, LikeButton } from '../engagement/EngagementButtons';
import { PhotoGrid } from '../media/PhotoGrid';
import { DocumentTypeBadge } from './DocumentBadges';

export function TimelineCard({ document, timeZone }: { document: TimelineItem; timeZone: string }): ReactElement {
  const navigator = useNavigator();
  const hasMedia = document.media.length > 0;
  const openDocument = (): void => navigator.open('Document', { docId: document.id });

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable aria-label={document.title} accessibilityHint={document.excerpt} onPress={openDocument}>
        {hasMedia && <PhotoGrid media={document.media} totalCount={document.mediaCount} />}
        <Column gap={6} style={styles.text}>
          <Row wraps>
            <DocumentTypeBadge type={document.type} />
            <Text variant="caption" color="textSecondary">
              {formatTime(document.publishedAt, timeZone)}
            </Text>
          </Row>
          <Text variant="title" numberOfLines={3}>
            {document.title}
          </Text>
          <Text color="textSecondary" numberOfLines={hasMedia ? 2 : 5}>
            {document.excerpt}
          </Text>
        </Column>
      </Touchable>
      <Row gap={0} style={styles.footer}>
        <Row fills>
          <Avatar name={document.author.name} size={28} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.author}>
            {document.author.name}
          </Text>
        </Row>
        <LikeButton document={document} />
        <CommentCountButton count={document.commentCount} onPress={openDocument} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 16 },
  text: { paddingHorizontal: 16, paddingTop: 14 },
  footer: { paddingLeft: 16, paddingRight: 8, paddingBottom: 6 },
  author: { flexShrink: 1 },
});
