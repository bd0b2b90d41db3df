import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { formatDate } from '@childcare/core/dates/formatDate.ts';
import { ROSTER_FIELD_LABELS, ROSTER_FIELDS, type RosterField } from '@childcare/core/roster/columns.ts';
import type { RowMessage } from '@childcare/core/roster/readRoster.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SelectChip } from '../../ui/Select';

const ROW_COUNT_STEP = 20;
const FIELD_OPTIONS = ROSTER_FIELDS.map((value) => ({ value, label: ROSTER_FIELD_LABELS[value] }));

function RowSection<Item>({
  title,
  items,
  renderItem,
}: {
  title: string;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
}): ReactElement | null {
  const [shownCount, setShownCount] = useState(ROW_COUNT_STEP);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>{items.slice(0, shownCount).map(renderItem)}</RowGroup>
      {items.length > shownCount && (
        <Button label="Show more" variant="text" onPress={() => setShownCount(shownCount + ROW_COUNT_STEP)} />
      )}
    </Section>
  );
}

function getRowProps({ rowNumber, message }: RowMessage): {
  title: string;
  subtitle: string;
  subtitleLineCount: number;
} {
  return { title: rowNumber === null ? 'Columns' : `Row ${rowNumber}`, subtitle: message, subtitleLineCount: 0 };
}

export function RosterPreview({
  preview,
  onChangeFields,
}: {
  preview: RouteOutput<'previewRoster'>;
  onChangeFields(fields: RosterField[]): void;
}): ReactElement {
  const { columns, errors, newChildren, newRoomNames, skippedRows } = preview;
  return (
    <>
      <RowSection
        title={`${formatCount(errors.length, 'thing')} to fix first`}
        items={errors}
        renderItem={(error, index) => <ListRow key={index} icon={CircleAlert} tone="red" {...getRowProps(error)} />}
      />
      {newRoomNames.length > 0 && (
        <Banner icon={DoorOpen} tone="violet" message={`New rooms will be added: ${newRoomNames.join(', ')}`} />
      )}
      <RowSection
        title={formatCount(newChildren.length, 'new child', 'new children')}
        items={newChildren}
        renderItem={({ name, birthDate, roomName, guardianEmails }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={[`${formatDate(birthDate)} · ${roomName}`, ...guardianEmails].join('\n')}
            subtitleLineCount={0}
            leading={<Avatar name={name} size={44} />}
          />
        )}
      />
      <RowSection
        title={`${skippedRows.length} skipped`}
        items={skippedRows}
        renderItem={(row, index) => <ListRow key={index} icon={SkipForward} tone="neutral" {...getRowProps(row)} />}
      />
      <RowSection
        title="What each column holds"
        items={columns}
        renderItem={({ header, field }, index) => (
          <ListRow
            key={index}
            title={header || `Column ${index + 1}`}
            trailing={
              <SelectChip
                label={header || `Column ${index + 1}`}
                options={FIELD_OPTIONS}
                value={field}
                onChange={(chosenField) =>
                  onChangeFields(
                    columns.map((column, columnIndex) => (columnIndex === index ? chosenField : column.field)),
                  )
                }
              />
            }
          />
        )}
      />
    </>
  );
}
