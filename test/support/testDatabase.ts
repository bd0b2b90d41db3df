import { createDatabase } from '@childcare/server/database/database.ts';
import { migrateDatabase, MIGRATION_DIRECTORY } from '@childcare/server/database/migrateDatabase.ts';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { checkDatabaseExists, getDatabaseUrl, runOnDatabaseServer } from '../../dev/databaseServer.ts';

function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATION_DIRECTORY)) {
    hash.update(fileName).update(readFileSync(path.join(MIGRATION_DIRECTORY, fileName)));
  }
  return `childcare_template_${hash.digest('hex').slice(0, 12)}`;
}

async function createTemplate(client, templateName) {
  const partialName = `${templateName}_partial`;
  await client.query(`drop database if exists ${partialName} with (force)`);
  await client.query(`create database ${partialName}`);
  const database = createDatabase(getDatabaseUrl(partialName));
  await migrateDatabase(database).finally(() => database.destroy());
  await client.query(`alter database ${partialName} rename to ${templateName}`);
}

/** Clones a migrated template, which is created once for each set of migrations. */
export async function createTestDatabase() {
  const databaseName = `childcare_test_${randomBytes(6).toString('hex')}`;
  const templateName = getTemplateName();
  await runOnDatabaseServer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await checkDatabaseExists(client, templateName))) {
      await createTemplate(client, templateName);
    }
    await client.query(`create database ${databaseName} template ${templateName}`);
  });
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () => runOnDatabaseServer((client) => client.query(`drop database ${databaseName} with (force)`)),
  };
}
