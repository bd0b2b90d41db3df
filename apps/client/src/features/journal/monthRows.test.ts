import { expect, test } from '@jest/globals';
import { createMonthRows } from './monthRows';

test('starts a row for each month, and names the year of an earlier one', () => {
  const dates = ['2027-01-09', '2027-01-08', '2027-01-07', '2026-01-30'];

  const rows = createMonthRows(dates, { getDate: (date) => date, today: '2027-01-11', columnCount: 2 });

  expect(rows).toEqual([
    { items: ['2027-01-09', '2027-01-08'], heading: 'January', isLastOfMonth: false },
    { items: ['2027-01-07'], heading: null, isLastOfMonth: true },
    { items: ['2026-01-30'], heading: 'January 2026', isLastOfMonth: true },
  ]);
});
