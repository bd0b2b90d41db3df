import { expect, test } from '@jest/globals';
import { computeSleeps, getNextCheckTime, getSleptMinuteCount } from './computeSleeps.ts';

const getTimestamp = (time) => `2027-03-09T${time}:00.000Z`;

function buildEntries(typesByTime) {
  return Object.entries(typesByTime).map(([time, type]) => ({
    entryId: time,
    type,
    occurredAt: getTimestamp(time),
    note: '',
  }));
}

test('pairs entries by time, whatever their order', () => {
  const entries = buildEntries({ '02:10': 'sleep_end', '01:10': 'sleep_check', '01:00': 'sleep_start' });

  expect(computeSleeps(entries)).toMatchObject([
    { startedAt: getTimestamp('01:00'), endedAt: getTimestamp('02:10'), checkTimes: [getTimestamp('01:10')] },
  ]);
});

test('counts a sleep once when two devices both record it', () => {
  const entries = buildEntries({
    '01:00': 'sleep_start',
    '01:01': 'sleep_start',
    '01:30': 'sleep_end',
    '01:31': 'sleep_end',
  });

  expect(getSleptMinuteCount(computeSleeps(entries))).toBe(30);
});

test('leaves an open sleep out of the total', () => {
  const entries = buildEntries({ '01:00': 'sleep_start', '01:20': 'sleep_end', '03:00': 'sleep_start' });

  expect(getSleptMinuteCount(computeSleeps(entries))).toBe(20);
});

test.each([
  [{ '01:00': 'sleep_start' }, '01:10'],
  [{ '01:00': 'sleep_start', '01:08': 'sleep_check' }, '01:18'],
])('after %j the next check is due at %s', (typesByTime, expectedTime) => {
  const [sleep] = computeSleeps(buildEntries(typesByTime));

  expect(getNextCheckTime(sleep).toISOString()).toBe(getTimestamp(expectedTime));
});
