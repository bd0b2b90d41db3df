import { formatTime } from '@childcare/core/dates/formatDate.ts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PendingBadge } from '../sync/PendingBadge';
import { describeEntry, getCareCategory, type CareCategory } from './careLabels';
import type { CareDay, LoggedEntry } from './useCareDays';
import { useCareRecorder } from './useCareRecorder';

const PAGE_ROW_COUNT = 20;

interface EntryRow {
  day: CareDay;
  entry: LoggedEntry;
}

function describeRow({ day, entry }: EntryRow): string {
  return `${day.name} · ${describeEntry(entry)}`;
}

/** Today's entries of one category, newest first. */
export function TodayEntries({ days, category }: { days: CareDay[]; category: CareCategory }): ReactElement {
  const recorder = useCareRecorder();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  const [rowToRemove, setRowToRemove] = useState<EntryRow>();
  const rows = days
    .flatMap((day) => day.entries.map((entry) => ({ day, entry })))
    .filter(({ entry }) => getCareCategory(entry.type) === category)
    .sort((first, second) => Date.parse(second.entry.occurredAt) - Date.parse(first.entry.occurredAt));

  async function removeRow({ day, entry }: EntryRow): Promise<void> {
    if (await recorder.removeEntry(day, entry)) {
      setRowToRemove(undefined);
    }
  }

  return (
    <Section title="Recorded today">
      {rows.length === 0 ? (
        <Text color="textSecondary">Nothing yet. What you save appears here, and in each family’s daily report.</Text>
      ) : (
        <RowGroup>
          {rows.slice(0, visibleRowCount).map((row) => {
            const { entryId, occurredAt, recordedByName, note, syncStatus } = row.entry;
            const subtitleParts = [formatTime(occurredAt, row.day.timeZone), recordedByName, note];
            return (
              <ListRow
                key={entryId}
                title={describeRow(row)}
                subtitle={subtitleParts.filter(Boolean).join(' · ')}
                trailing={
                  <IconButton icon={Trash} label={`Remove ${describeRow(row)}`} onPress={() => setRowToRemove(row)} />
                }
              >
                {syncStatus !== 'synced' && (
                  <Row style={{ marginTop: 4 }}>
                    <PendingBadge hasFailed={syncStatus === 'failed'} />
                  </Row>
                )}
              </ListRow>
            );
          })}
        </RowGroup>
      )}
      {rows.length > visibleRowCount && (
        <Button
          label="Show earlier entries"
          variant="text"
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
      {rowToRemove && (
        <ConfirmSheet
          title="Remove this entry?"
          message={`${describeRow(rowToRemove)}. The family will no longer see it.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void removeRow(rowToRemove)}
          onClose={() => setRowToRemove(undefined)}
        />
      )}
    </Section>
  );
}
