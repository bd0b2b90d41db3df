import { buildCareEntry, getDailyReport, recordCareEntries } from '@childcare/test-support/factories/care.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

test('stores a repeated entry once', async () => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const entry = buildCareEntry(ownChild, 'bottle', '10:00', { volumeMl: 150 });

  await recordCareEntries(server, educator, [entry, entry]);

  expect((await getDailyReport(server, parent, ownChild)).entries).toMatchObject([{ type: 'bottle', volumeMl: 150 }]);
});

test.each([
  ['after', [false, true]],
  ['before', [true, false]],
])('applies a removal that arrives %s its entry', async (_order, removalFlags) => {
  const { educator, parent, ownChild } = await createTwoFamilies(server);
  const entry = buildCareEntry(ownChild, 'meal', '11:45');

  await recordCareEntries(
    server,
    educator,
    removalFlags.map((isRemoved) => ({ ...entry, isRemoved })),
  );

  expect((await getDailyReport(server, parent, ownChild)).entries).toEqual([]);
});

test.each([
  ['a meal without an amount', 'meal', { mealAmount: null }],
  ['a bottle of 0 mL', 'bottle', { volumeMl: 0 }],
  ['a volume on sunscreen', 'sunscreen', { volumeMl: 20 }],
  ['a time on another date', 'sunscreen', { occurredAt: '2027-03-09T13:30:00.000Z' }],
])('rejects %s', async (_title, type, values) => {
  const { educator, ownChild } = await createTwoFamilies(server);

  const request = recordCareEntries(server, educator, [buildCareEntry(ownChild, type, '11:45', values)]);

  await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
});

test('hides the other child’s name in a shared note from each family, also after a rename', async () => {
  const { educator, parent, otherParent, ownChild, otherChild } = await createTwoFamilies(server);
  const note = 'Pasta, served by Mia and then by Noah';
  const entries = [ownChild, otherChild].map((child) => buildCareEntry(child, 'meal', '11:45', { note }));
  await recordCareEntries(server, educator, entries);
  await updateRow(server, 'child', otherChild.id, { firstName: 'Nathan' });

  const ownReport = await getDailyReport(server, parent, ownChild);
  const otherReport = await getDailyReport(server, otherParent, otherChild);

  expect(ownReport.entries).toMatchObject([{ note: 'Pasta, served by Mia and then by a friend' }]);
  expect(otherReport.entries).toMatchObject([{ note: 'Pasta, served by a friend and then by Noah' }]);
});
