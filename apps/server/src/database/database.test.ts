import { createChild, createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';

const server = setUpTestServer();

// A process reads TZ once, so each zone needs its own.
const RESAVE_SCRIPT = `
  import { formatDate } from '@childcare/core/dates/formatDate.ts';
  import { createDatabase } from '@childcare/server/database/database.ts';
  const [databaseUrl, childId] = process.argv.slice(1);
  const database = createDatabase(databaseUrl);
  const { birthDate } = await database.selectFrom('child').selectAll().where('id', '=', childId).executeTakeFirst();
  const saved = await database.updateTable('child').set({ birthDate }).where('id', '=', childId).returningAll().executeTakeFirst();
  process.stdout.write(formatDate(saved.birthDate));
  await database.destroy();
`;

test.each(['Australia/Sydney', 'UTC', 'America/Los_Angeles'])(
  'keeps a birth date that is read and saved in %s',
  async (TZ) => {
    const { room } = await createTwoFamilies(server);
    const child = await createChild(server, { room, birthDate: '2023-03-01' });

    const output = execFileSync(
      process.execPath,
      ['--input-type=module', '-e', RESAVE_SCRIPT, server.databaseUrl, child.id],
      { env: { TZ } },
    );

    expect(String(output)).toBe('1 March 2023');
  },
);

test('refuses a row that refers to another organisation’s row', async () => {
  const [first, second] = await Promise.all([createTwoFamilies(server), createTwoFamilies(server)]);

  await expect(createChild(server, { room: first.room, orgId: second.organisation.id })).rejects.toThrow('foreign key');
});
