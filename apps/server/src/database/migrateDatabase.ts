import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from './database.ts';

export const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction. Kysely holds an advisory lock, so processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await new Migrator({ db: database, provider: { getMigrations: readMigrations } }).migrateToLatest();
  if (error) {
    throw error;
  }
}
