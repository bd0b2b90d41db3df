import type { StoredDocumentType } from '@childcare/core/documents/document.ts';
import { DOCUMENT_TYPE_PLURAL_LABELS, type Report, type ReportScope } from '@childcare/core/reports/report.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useShareExport } from '../pdf/useShareExport';
import { DOCUMENT_TYPE_APPEARANCES } from '../reading/DocumentBadges';

interface TypeCountsProps {
  counts: Report['typeCounts'];
  onOpen(type: StoredDocumentType): void;
}

export function TypeCounts({ counts, onOpen }: TypeCountsProps): ReactElement {
  const { tileSize, flexBasis } =
    useLayout() === 'phone' ? { tileSize: 36, flexBasis: 160 } : { tileSize: 48, flexBasis: 188 };
  return (
    <Row gap={10} wraps style={styles.typeCounts}>
      {counts.map(({ type, documentCount }) => (
        <Touchable
          key={type}
          role="button"
          aria-label={`${DOCUMENT_TYPE_PLURAL_LABELS[type]}: ${documentCount}`}
          style={{ flexGrow: 1, flexBasis }}
          onPress={() => onOpen(type)}
        >
          <Card style={styles.typeCountCard}>
            <IconTile {...DOCUMENT_TYPE_APPEARANCES[type]} size={tileSize} />
            <Column fills>
              <Text variant="display">{documentCount}</Text>
              <Text variant="caption" color="textSecondary">
                {DOCUMENT_TYPE_PLURAL_LABELS[type]}
              </Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

export function RegisterCard({ scope }: { scope: ReportScope }): ReactElement {
  const pdfExport = useShareExport((api) => api.exportRegisterPdf(scope));
  const csvExport = useShareExport((api) => api.exportRegisterCsv(scope));
  return (
    <Card>
      <Row gap={12} wraps>
        <Column style={styles.registerText}>
          <Text variant="heading" role="heading" aria-level={2}>
            Attendance register
          </Text>
          <Text variant="caption" color="textSecondary">
            Every arrival, departure and absence on these dates, and who recorded it.
          </Text>
        </Column>
        <Row wraps>
          <Button
            label="PDF"
            aria-label="Export the register as PDF"
            icon={FileText}
            variant="secondary"
            isCompact
            isLoading={pdfExport.isPending}
            onPress={() => pdfExport.mutate()}
          />
          <Button
            label="CSV"
            aria-label="Export the register as CSV"
            icon={FileSpreadsheet}
            variant="secondary"
            isCompact
            isLoading={csvExport.isPending}
            onPress={() => csvExport.mutate()}
          />
        </Row>
      </Row>
    </Card>
  );
}

interface QualityAreasProps {
  areas: Report['qualityAreas'];
  onOpen(outcomeId: string): void;
}

export function QualityAreasCard({ areas, onOpen }: QualityAreasProps): ReactElement {
  return (
    <Section title="Documents by NQS quality area">
      <RowGroup>
        {areas.map(({ id, code, title, documentCount }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={documentCount === 0 ? 'None yet' : formatCount(documentCount, 'document')}
            leading={<Badge label={code} tone={documentCount === 0 ? 'neutral' : 'green'} />}
            onPress={documentCount === 0 ? undefined : () => onOpen(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  typeCounts: { alignItems: 'stretch' },
  typeCountCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  registerText: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
