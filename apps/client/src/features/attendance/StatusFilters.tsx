import { countStatuses, type AttendanceStatus } from '@childcare/core/attendance/attendanceStatus.ts';
import type { ReactElement } from 'react';
import { Chip, ChipScroller } from '../../ui/Chip';
import type { RollEntry } from './roll';

const FILTERS: { status: AttendanceStatus; label: string; pastLabel?: string }[] = [
  { status: 'present', label: 'Here', pastLabel: 'No sign-out' },
  { status: 'expected', label: 'Not in', pastLabel: 'No record' },
  { status: 'signed_out', label: 'Out' },
  { status: 'absent', label: 'Absent' },
];

interface Props {
  entries: RollEntry[];
  isToday: boolean;
  /** Undefined selects all. */
  value: AttendanceStatus | undefined;
  onChange(value: AttendanceStatus | undefined): void;
}

export function StatusFilters({ entries, isToday, value, onChange }: Props): ReactElement {
  const counts = countStatuses(entries);
  return (
    <ChipScroller>
      <Chip role="radio" label={`All ${entries.length}`} isSelected={!value} onPress={() => onChange(undefined)} />
      {FILTERS.map(({ status, label, pastLabel = label }) => (
        <Chip
          key={status}
          role="radio"
          label={`${isToday ? label : pastLabel} ${counts[status]}`}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroller>
  );
}
