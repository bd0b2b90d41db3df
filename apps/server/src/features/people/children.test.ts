import {
  buildChildInput,
  createChild,
  createParent,
  createTwoFamilies,
} from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function getEffectiveConsent({ admin }, child) {
  return (await server.createApiClient(admin).getChild({ childId: child.id })).child.effectivePhotoConsent;
}

test.each(['2023-02-30', '01/03/2023', '2023-03-01T00:00:00Z'])('refuses the birth date %s', async (birthDate) => {
  const { admin, room } = await createTwoFamilies(server);

  await expect(server.createApiClient(admin).saveChild(buildChildInput({ room, birthDate }))).rejects.toMatchObject({
    fieldErrors: { birthDate: 'Enter a real date of birth' },
  });
});

test.each([
  ['own_family', ['group'], 'group'],
  ['group', ['group', 'none'], 'none'],
  ['own_family', ['group', null], 'own_family'],
  ['group', [null], 'group'],
  ['none', [], 'none'],
])('with %s on the form and the guardians’ choices %j, %s applies', async (formConsent, choices, expectedConsent) => {
  const fixture = await createTwoFamilies(server);
  const child = await createChild(server, { room: fixture.room, photoConsent: formConsent });
  for (const photoConsent of choices) {
    await createParent(server, { children: [child], guardianship: { photoConsent } });
  }

  expect(await getEffectiveConsent(fixture, child)).toBe(expectedConsent);
});

test('applies a withdrawal that the admin records over the guardian’s earlier choice', async () => {
  const fixture = await createTwoFamilies(server);
  const childId = fixture.ownChild.id;
  await server.createApiClient(fixture.parent).setPhotoConsent({ childId, photoConsent: 'group' });

  await server
    .createApiClient(fixture.admin)
    .saveChild(buildChildInput({ room: fixture.room, childId, photoConsent: 'none' }));

  expect(await getEffectiveConsent(fixture, fixture.ownChild)).toBe('none');
});

test('refuses consent from a restricted guardian', async () => {
  const { ownChild } = await createTwoFamilies(server);
  const guardian = await createParent(server, { children: [ownChild], guardianship: { restricted: true } });

  await expect(
    server.createApiClient(guardian).setPhotoConsent({ childId: ownChild.id, photoConsent: 'group' }),
  ).rejects.toMatchObject({ status: 403 });
});

test('finds a child without the accents of their name', async () => {
  const { educator, room } = await createTwoFamilies(server);
  const child = await createChild(server, { room, firstName: 'Ánh', lastName: 'Nguyễn' });

  const { items } = await server.createApiClient(educator).listChildren({ search: 'nguyen anh' });

  expect(items.map(({ id }) => id)).toEqual([child.id]);
});

test('pages 45 children of the same name without a repeat or a gap', async () => {
  const { educator, room } = await createTwoFamilies(server);
  const children = await Promise.all(
    Array.from({ length: 45 }, () => createChild(server, { room, firstName: 'Oliver' })),
  );
  const listedIds = [];

  let cursor;
  do {
    const page = await server.createApiClient(educator).listChildren({ search: 'Oliver', cursor });
    listedIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedIds).toEqual(children.map(({ id }) => id).toSorted());
});

test('sorts children from the youngest', async () => {
  const { educator, room } = await createTwoFamilies(server);
  await createChild(server, { room, firstName: 'Zara', birthDate: '2025-01-01' });

  const { items } = await server.createApiClient(educator).listChildren({ sort: 'birthDate', direction: 'desc' });

  expect(items[0].firstName).toBe('Zara');
});
