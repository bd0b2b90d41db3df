import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import type { DocumentView } from '@childcare/core/reading/documentView.ts';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { AttachmentList } from '../media/AttachmentList';
import { DocumentStatusBadge, DocumentTypeBadge } from './DocumentBadges';
import { RichTextView } from './RichTextView';
import { useToday, type Today } from './useToday';

function formatByline({ author, occurredOn, publishedAt, updatedAt }: DocumentView, today: Today): string {
  const parts = [author.name, formatRelativeDate(occurredOn, today.date)];
  if (publishedAt !== null && updatedAt > publishedAt) {
    const editDate = getCalendarDate(new Date(updatedAt), today.timeZone);
    parts.push(editDate === occurredOn ? 'Edited' : `Edited ${formatRelativeDate(editDate, today.date)}`);
  }
  return parts.join(' · ');
}

function OutcomeList({ outcomes }: Pick<DocumentView, 'outcomes'>): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Column role="list" aria-label="Learning outcomes" gap={12} style={styles.outcomes}>
      {outcomes.map((outcome) => (
        <Row key={outcome.id} role="listitem" gap={12}>
          <Sprout size={20} color={tones.green.foreground} />
          <Column fills>
            <Text variant="badge" tone="green">
              {outcome.code}
            </Text>
            <Text style={styles.outcomeTitle}>{outcome.title}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export function DocumentArticle({ document }: { document: DocumentView }): ReactElement {
  const today = useToday();
  const { staffDetails } = document;
  return (
    <Column gap={16}>
      <Column gap={8}>
        <Row wraps>
          <DocumentTypeBadge type={document.type} />
          {staffDetails && (
            <DocumentStatusBadge
              status={document.status}
              staffOnly={staffDetails.staffOnly}
              isReturned={staffDetails.returnNote !== null}
              hasChildren={document.children.length > 0}
            />
          )}
          <Text variant="caption" color="textSecondary" style={{ flexShrink: 1 }}>
            {formatByline(document, today)}
          </Text>
        </Row>
        <Text variant="display" role="heading" selectable>
          {document.title.trim() || 'Untitled'}
        </Text>
        <RichTextView body={document.body} />
      </Column>
      <AttachmentList media={document.media} />
      {document.outcomes.length > 0 && <OutcomeList outcomes={document.outcomes} />}
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  outcomes: { padding: 14, borderRadius: RADIUS.card, backgroundColor: tones.green.tint },
  outcomeTitle: { fontSize: 14, lineHeight: 20 },
}));
