import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { computeSleeps, findOpenSleep, getSleptMinuteCount, type Sleep } from '@childcare/core/care/computeSleeps.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { Tone } from '../../ui/tokens';
import {
  CATEGORY_DETAILS,
  describeEntry,
  formatDuration,
  getCareCategory,
  getEntryResult,
  getEntrySubject,
} from './careLabels';

export type DailyReport = RouteOutput<'getDailyReport'>;

export interface DayFact {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
}

export interface ReportRow {
  icon: LucideIcon;
  tone: Tone;
  occurredAt: string;
  title: string;
  details?: string;
}

const ARRIVAL_STYLE = { icon: UserCheck, tone: 'green' } as const;
const DEPARTURE_STYLE = { icon: House, tone: 'blue' } as const;

function getSleepFact({ entries, visits, timeZone }: DailyReport, isToday: boolean): DayFact | undefined {
  const sleeps = computeSleeps(entries);
  const openSleep = findOpenSleep(sleeps);
  if (openSleep && isToday && !visits.at(-1)?.signOutAt) {
    return { ...CATEGORY_DETAILS.sleep, label: 'Asleep', value: formatTime(openSleep.startedAt, timeZone) };
  }
  const minuteCount = getSleptMinuteCount(sleeps);
  return minuteCount > 0
    ? { ...CATEGORY_DETAILS.sleep, label: 'Slept', value: formatDuration(minuteCount) }
    : undefined;
}

/** The day in brief: the last visit, the last meal or bottle, and sleep. */
export function listDayFacts(report: DailyReport, isToday: boolean): DayFact[] {
  const { childName, absent, visits, entries, timeZone } = report;
  if (absent) {
    return [{ icon: UserX, tone: 'rose', label: childName, value: isToday ? 'Absent today' : 'Absent' }];
  }
  const visit = visits.at(-1);
  const food = entries.filter(({ type }) => type === 'meal' || type === 'bottle').at(-1);
  const facts: (DayFact | undefined)[] = [
    visit && { ...ARRIVAL_STYLE, label: `${childName} in`, value: formatTime(visit.signInAt, timeZone) },
    visit?.signOutAt
      ? { ...DEPARTURE_STYLE, label: `${childName} out`, value: formatTime(visit.signOutAt, timeZone) }
      : undefined,
    food && {
      ...CATEGORY_DETAILS[getCareCategory(food.type)],
      label: getEntrySubject(food),
      value: getEntryResult(food),
    },
    getSleepFact(report, isToday),
  ];
  return facts.filter((fact) => fact !== undefined);
}

function mapSleepRow(sleep: Sleep, timeZone: string): ReportRow {
  const checkTimes = sleep.checkTimes.map((time) => formatTime(time, timeZone, 'h:mm'));
  const lines = [
    sleep.endedAt && `Woke at ${formatTime(sleep.endedAt, timeZone)}`,
    checkTimes.length > 0 && `Checked at ${checkTimes.join(', ')}`,
    ...sleep.notes,
  ];
  return {
    ...CATEGORY_DETAILS.sleep,
    occurredAt: sleep.startedAt,
    title: sleep.endedAt ? `Slept ${formatDuration(getSleptMinuteCount([sleep]))}` : 'Fell asleep',
    details: lines.filter(Boolean).join('\n'),
  };
}

/** Everything that happened, by time. A sleep and its checks are one row. */
export function listReportRows({ visits, entries, timeZone }: DailyReport): ReportRow[] {
  const visitRows = visits.flatMap(({ signInAt, signOutAt }) => [
    { ...ARRIVAL_STYLE, occurredAt: signInAt, title: 'Signed in' },
    ...(signOutAt ? [{ ...DEPARTURE_STYLE, occurredAt: signOutAt, title: 'Signed out' }] : []),
  ]);
  const careRows = entries
    .filter((entry) => getCareCategory(entry.type) !== 'sleep')
    .map((entry) => ({
      ...CATEGORY_DETAILS[getCareCategory(entry.type)],
      occurredAt: entry.occurredAt,
      title: describeEntry(entry),
      details: entry.note,
    }));
  const sleepRows = computeSleeps(entries).map((sleep) => mapSleepRow(sleep, timeZone));
  return [...visitRows, ...careRows, ...sleepRows].sort(
    (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
}
