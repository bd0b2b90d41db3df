import { sortCareEntries, type CareEntry } from './careEntry.ts';

const MINUTE_MS = 60_000;
const SLEEP_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

export interface Sleep {
  startedAt: string;
  endedAt: string | null;
  checkTimes: string[];
  notes: string[];
}

/** One child's sleeps, in order. A second start during a sleep, and a check or an end outside one, have no effect. */
export function computeSleeps(entries: CareEntry[]): Sleep[] {
  const sleeps: Sleep[] = [];
  for (const { type, occurredAt, note } of sortCareEntries(entries)) {
    if (type === 'sleep_start' && !findOpenSleep(sleeps)) {
      sleeps.push({ startedAt: occurredAt, endedAt: null, checkTimes: [], notes: [] });
    }
    const sleep = findOpenSleep(sleeps);
    if (!sleep || !type.startsWith('sleep_')) {
      continue;
    }
    if (note && !sleep.notes.includes(note)) {
      sleep.notes.push(note);
    }
    if (type === 'sleep_check') {
      sleep.checkTimes.push(occurredAt);
    } else if (type === 'sleep_end') {
      sleep.endedAt = occurredAt;
    }
  }
  return sleeps;
}

export function findOpenSleep(sleeps: Sleep[]): Sleep | undefined {
  return sleeps.find((sleep) => sleep.endedAt === null);
}

export function getNextCheckTime({ startedAt, checkTimes }: Sleep): Date {
  return new Date(Date.parse(checkTimes.at(-1) ?? startedAt) + SLEEP_CHECK_INTERVAL_MS);
}

/** The total length of the `sleeps` that have ended. */
export function getSleptMinuteCount(sleeps: Sleep[]): number {
  const durations = sleeps.map(({ startedAt, endedAt }) => Date.parse(endedAt ?? startedAt) - Date.parse(startedAt));
  return Math.round(durations.reduce((total, duration) => total + duration, 0) / MINUTE_MS);
}
