import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate } from '@childcare/core/dates/formatDate.ts';
import type { DocumentFilters } from '@childcare/core/reading/documentFilters.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';
import { FilterChip } from './FilterChip';
import { useToday } from './useToday';

type DateRange = Pick<DocumentFilters, 'fromDate' | 'toDate'>;

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

function formatDateRange({ fromDate, toDate }: DateRange, today: string): string | undefined {
  const [from, to] = [fromDate, toDate].map((date) => date && formatRelativeDate(date, today));
  if (from && to) {
    return from === to ? from : `${from} – ${to}`;
  }
  return from ? `From ${from}` : to && `Until ${to}`;
}

function DateRangeSheet({
  today,
  onChange,
  onClose,
}: {
  today: string;
  onChange(range: DateRange): void;
  onClose(): void;
}): ReactElement {
  const [fromDate, setFromDate] = useState('');
  const [toDate, setToDate] = useState('');
  const isReversed = toDate !== '' && fromDate > toDate;

  function applyRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet
      title="Dates"
      onClose={onClose}
      footer={
        <Button
          label="Show documents"
          disabled={isReversed}
          onPress={() => applyRange({ fromDate: fromDate || undefined, toDate: toDate || undefined })}
        />
      }
    >
      <ChipGroup>
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => applyRange({ fromDate: addCalendarDays(today, 1 - dayCount), toDate: today })}
          />
        ))}
      </ChipGroup>
      <DateTimeField label="From" mode="date" value={fromDate} onChange={setFromDate} />
      <DateTimeField
        label="To"
        mode="date"
        value={toDate}
        onChange={setToDate}
        error={isReversed ? 'Choose a date on or after the first one' : undefined}
      />
    </Sheet>
  );
}

export function DateRangeFilter({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}): ReactElement {
  const today = useToday().date;
  return (
    <FilterChip
      label="Dates"
      valueLabel={formatDateRange(range, today)}
      onClear={() => onChange({ fromDate: undefined, toDate: undefined })}
      renderSheet={(onClose) => <DateRangeSheet today={today} onChange={onChange} onClose={onClose} />}
    />
  );
}
