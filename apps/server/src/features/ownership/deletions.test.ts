import { getPlainText } from '@childcare/core/richText/richText.ts';
import { buildAttendanceEvent } from '@childcare/test-support/factories/attendance.ts';
import { createDraft, createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createPng, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createChild, createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { globSync } from 'node:fs';

const server = setUpTestServer();

async function archiveAndDelete({ admin, otherChild }, values = {}) {
  await updateRow(server, 'child', otherChild.id, { archived: true });
  await server
    .createApiClient(admin)
    .deleteChild({ childId: otherChild.id, confirmationName: 'noah chen', reason: '', ...values });
  await server.runJobs();
}

function addPhoto({ educator }, document, children) {
  return uploadMedia(server, { author: educator, document, children, content: createPng() });
}

function listStoredMediaIds({ organisation }) {
  const filePaths = globSync(`org/${organisation.id}/**/*.jpg`, { cwd: server.mediaDirectory });
  return [...new Set(filePaths.map((filePath) => filePath.split('/').at(-1).split('.')[0]))];
}

/** The names of the tables in which any row of the organisation contains `text`. */
async function listTablesContaining({ organisation }, text) {
  const { rows } =
    await sql`select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'org_id'`.execute(
      server.database,
    );
  const tableNames = [];
  for (const { name } of rows) {
    const matches =
      await sql`select from ${sql.table(name)} as item where org_id = ${organisation.id} and item::text ilike ${`%${text}%`}`.execute(
        server.database,
      );
    tableNames.push(...(matches.rows.length > 0 ? [name] : []));
  }
  return tableNames;
}

test('leaves a deleted child’s name in no table', async () => {
  const fixture = await createTwoFamilies(server);
  const { educator: author, ownChild, otherChild } = fixture;
  const text = { title: 'Noah digs', body: 'Noah Chen dug.', staffNotes: 'Watch Noah' };
  const groupDocument = await createPublishedDocument(server, { author, children: [ownChild, otherChild], ...text });
  await server
    .createApiClient(author)
    .addComment({ docId: groupDocument.id, commentId: randomUUID(), text: 'Go Noah!', parentCommentId: null });
  await createPublishedDocument(server, { author, children: [otherChild], ...text });
  await createPublishedDocument(server, { author, children: [ownChild], ...text });
  await createDraft(server, { author, children: [ownChild], ...text });
  expect(await listTablesContaining(fixture, 'noah')).toContain('document');

  await archiveAndDelete(fixture);

  expect(await listTablesContaining(fixture, 'noah')).toEqual([]);
});

test('keeps a group document readable, with the name replaced', async () => {
  const fixture = await createTwoFamilies(server);
  const { educator, ownChild, otherChild } = fixture;
  const document = await createPublishedDocument(server, {
    author: educator,
    children: [ownChild, otherChild],
    body: 'Mia helped Noah.',
  });

  await archiveAndDelete(fixture);

  expect(getPlainText((await server.createApiClient(educator).getDocument({ docId: document.id })).body)).toBe(
    'Mia helped a friend.',
  );
});

test('keeps the name of another child who has the same first name', async () => {
  const fixture = await createTwoFamilies(server);
  const namesake = await createChild(server, { room: fixture.room, firstName: 'Noah', lastName: 'Reid' });
  const document = await createPublishedDocument(server, {
    author: fixture.educator,
    children: [namesake],
    title: 'Noah digs',
  });

  await archiveAndDelete(fixture);

  expect((await server.createApiClient(fixture.educator).getDocument({ docId: document.id })).title).toBe('Noah digs');
});

test('removes the files of every photo that shows a deleted child', async () => {
  const fixture = await createTwoFamilies(server);
  const { educator, ownChild, otherChild } = fixture;
  const document = await createPublishedDocument(server, { author: educator, children: [ownChild, otherChild] });
  const keptPhoto = await addPhoto(fixture, document, [ownChild]);
  await addPhoto(fixture, document, [ownChild, otherChild]);
  await addPhoto(fixture, await createPublishedDocument(server, { author: educator, children: [otherChild] }), [
    otherChild,
  ]);

  await archiveAndDelete(fixture);

  expect(listStoredMediaIds(fixture)).toEqual([keptPhoto.id]);
});

test('refuses to delete a child who is not archived', async () => {
  const { admin, ownChild } = await createTwoFamilies(server);

  await expect(
    server.createApiClient(admin).deleteChild({ childId: ownChild.id, confirmationName: 'Mia Walker', reason: '' }),
  ).rejects.toMatchObject({ code: 'not_archived' });
});

test('refuses a deletion confirmed with another name', async () => {
  await expect(
    archiveAndDelete(await createTwoFamilies(server), { confirmationName: 'Mia Walker' }),
  ).rejects.toHaveProperty('fieldErrors.confirmationName');
});

test('requires a reason within three years of the last attendance', async () => {
  const fixture = await createTwoFamilies(server);
  await server.clock.setTime('2030-03-01T00:00:00Z');
  await server
    .createApiClient(fixture.educator)
    .recordAttendanceEvent(buildAttendanceEvent(fixture.otherChild, 'sign_in', '08:00'));

  await expect(archiveAndDelete(fixture)).rejects.toMatchObject({
    fieldErrors: { reason: 'Give a reason for deleting before 9 March 2030' },
  });
});

test('removes the files of a deleted document', async () => {
  const fixture = await createTwoFamilies(server);
  const document = await createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild] });
  await addPhoto(fixture, document, [fixture.ownChild]);
  const api = server.createApiClient(fixture.admin);
  await api.archiveDocument({ docId: document.id });

  await api.deleteArchivedDocument({ docId: document.id });
  await server.runJobs();

  expect(listStoredMediaIds(fixture)).toEqual([]);
});
