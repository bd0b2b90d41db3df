import { expect, test } from '@jest/globals';
import { getQuietHoursEnd } from './quietHours.ts';

test.each([
  ['19:00', '07:00', '2027-03-01T18:59+11:00', null],
  ['19:00', '07:00', '2027-03-01T19:00+11:00', '2027-03-02T07:00+11:00'],
  ['19:00', '07:00', '2027-03-02T03:00+11:00', '2027-03-02T07:00+11:00'],
  ['19:00', '07:00', '2027-03-02T07:00+11:00', null],
  ['19:00', '07:00', '2027-04-03T23:00+11:00', '2027-04-04T07:00+10:00'],
  ['12:00', '14:00', '2027-03-01T13:00+11:00', '2027-03-01T14:00+11:00'],
  ['12:00', '14:00', '2027-03-01T23:00+11:00', null],
])('quiet hours from %s to %s, at %s, end at %s', (startTime, endTime, now, expectedEnd) => {
  const end = getQuietHoursEnd({ startTime, endTime, timeZone: 'Australia/Sydney' }, new Date(now));

  expect(end).toEqual(expectedEnd && new Date(expectedEnd));
});
