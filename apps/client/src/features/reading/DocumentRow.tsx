import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import type { TaggedChild } from '@childcare/core/reading/documentView.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation/useNavigator';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { EngagementTotals } from '../engagement/EngagementButtons';
import { MediaImage } from '../media/MediaImage';
import { PendingBadge } from '../sync/PendingBadge';
import { DOCUMENT_TYPE_APPEARANCES, DocumentStatusBadge, DocumentTypeBadge } from './DocumentBadges';
import type { DocumentRowItem } from './useDocumentRows';

const COVER_SIZE = 76;
const MAX_NAMED_CHILD_COUNT = 3;

function formatChildren(children: TaggedChild[]): string {
  return children.length > MAX_NAMED_CHILD_COUNT
    ? `${children.length} children`
    : children.map(getShortName).join(', ');
}

function DocumentState({ document }: { document: DocumentRowItem }): ReactElement {
  if (document.syncState) {
    return <PendingBadge hasFailed={document.syncState === 'failed'} />;
  }
  if (document.status === 'published' && !document.staffOnly) {
    return <EngagementTotals document={document} />;
  }
  return <DocumentStatusBadge {...document} hasChildren={document.children.length > 0} />;
}

export function DocumentRow({ document, today }: { document: DocumentRowItem; today: string }): ReactElement {
  const navigator = useNavigator();
  const details = [
    formatChildren(document.children),
    document.author.name.split(' ')[0],
    formatRelativeDate(document.occurredOn, today),
  ];
  const cover = document.cover ?? document.deviceCover;
  const opensInEditor = document.status === 'draft' || document.syncState !== undefined;

  return (
    <Touchable
      onPress={() => navigator.open(opensInEditor ? 'Editor' : 'Document', { docId: document.id })}
      style={styles.row}
    >
      {cover ? (
        <MediaImage media={cover} variant="thumbnail" style={styles.cover} />
      ) : (
        <IconTile {...DOCUMENT_TYPE_APPEARANCES[document.type]} size={COVER_SIZE} />
      )}
      <Column fills>
        <Text variant="strong" numberOfLines={2}>
          {document.title.trim() || 'Untitled'}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Row wraps gap={4} style={styles.badges}>
          <DocumentTypeBadge type={document.type} />
          <DocumentState document={document} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.field },
  badges: { justifyContent: 'space-between', marginTop: 8 },
});
