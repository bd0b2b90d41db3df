import { TIME_ZONES, type ServiceType, type TimeZone } from '@childcare/core/organisation/organisation.ts';
import type { Option } from '../../ui/Choice';

export const SERVICE_TYPE_OPTIONS: Option<ServiceType>[] = [
  { value: 'centre', label: 'Centre' },
  { value: 'family_day_care', label: 'Family day care' },
];

export const TIME_ZONE_OPTIONS: Option<TimeZone>[] = TIME_ZONES.map((value) => ({
  value,
  label: value.replace('Australia/', '').replace('_', ' '),
}));

export function getDefaultTimeZone(): TimeZone {
  return (
    TIME_ZONES.find((timeZone) => timeZone === Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'Australia/Sydney'
  );
}
