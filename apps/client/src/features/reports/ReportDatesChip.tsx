import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import { dateRangeSchema, type DateRange } from '@childcare/core/reports/report.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';

interface Props {
  range: DateRange;
  today: string;
  onChange(range: DateRange): void;
}

function ReportDatesSheet({ range, today, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  function applyRange(newRange: DateRange): void {
    onClose();
    onChange(newRange);
  }

  const form = useSchemaForm<DateRange>({
    schema: dateRangeSchema,
    defaultValues: range,
    onSubmit: async (values) => applyRange(values),
  });
  const presets = [
    ...[7, 30, 90].map((dayCount) => ({
      label: `Last ${dayCount} days`,
      fromDate: addCalendarDays(today, 1 - dayCount),
    })),
    { label: 'This year', fromDate: `${today.slice(0, 4)}-01-01` },
  ];
  return (
    <Sheet title="Dates" onClose={onClose} footer={<Button label="Show report" onPress={form.submit} />}>
      <ChipGroup>
        {presets.map(({ label, fromDate }) => (
          <Chip key={label} label={label} onPress={() => applyRange({ fromDate, toDate: today })} />
        ))}
      </ChipGroup>
      <FormField control={form.control} name="fromDate">
        {(field) => <DateTimeField label="From" mode="date" {...field} />}
      </FormField>
      <FormField control={form.control} name="toDate">
        {(field) => <DateTimeField label="To" mode="date" {...field} />}
      </FormField>
    </Sheet>
  );
}

export function ReportDatesChip(props: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { range, today } = props;
  const label = `${formatRelativeDate(range.fromDate, today)} – ${formatRelativeDate(range.toDate, today)}`;
  return (
    <>
      <Chip label={label} aria-label={`Dates: ${label}`} icon={Calendar} onPress={() => setIsOpen(true)} />
      {isOpen && <ReportDatesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
