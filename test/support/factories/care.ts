import { EMPTY_CARE_DETAILS } from '@childcare/core/care/careEntry.ts';
import { randomUUID } from 'node:crypto';
import { ATTENDANCE_DATE, getSydneyTimestamp } from './attendance.ts';

/** The input of `recordCareEntry`, at `time` in Sydney. A meal is a lunch that was all eaten. */
export function buildCareEntry(child, type, time, { date = ATTENDANCE_DATE, ...values } = {}) {
  return {
    ...EMPTY_CARE_DETAILS,
    ...(type === 'meal' && { meal: 'lunch', mealAmount: 'all' }),
    entryId: randomUUID(),
    childId: child.id,
    date,
    type,
    occurredAt: getSydneyTimestamp(time, date),
    note: '',
    isRemoved: false,
    ...values,
  };
}

export async function recordCareEntries(server, user, entries) {
  for (const entry of entries) {
    await server.createApiClient(user).recordCareEntry(entry);
  }
}

export function getDailyReport(server, user, child) {
  return server.createApiClient(user).getDailyReport({ childId: child.id, date: ATTENDANCE_DATE });
}
