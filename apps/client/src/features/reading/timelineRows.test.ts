import { expect, test } from '@jest/globals';
import { createTimelineRows } from './timelineRows';

test('heads each earlier day in the service’s time zone, and not today', () => {
  const instants = ['2027-03-01T20:30Z', '2027-03-01T12:59Z', '2027-03-01T01:00Z', '2027-02-26T01:00Z'];
  const documents = instants.map((publishedAt, index) => ({ id: `document${index}`, publishedAt }));

  const rows = createTimelineRows(documents, { date: '2027-03-02', timeZone: 'Australia/Sydney' });

  expect(rows.map((row) => row.key)).toEqual([
    'document0',
    '2027-03-01',
    'document1',
    'document2',
    '2027-02-26',
    'document3',
  ]);
});
