import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts.ts';
import type { AttendanceTables } from './tables/attendance.ts';
import type { CareTables } from './tables/care.ts';
import type { DocumentTables } from './tables/documents.ts';
import type { FormTables } from './tables/forms.ts';
import type { MessageTables } from './tables/messages.ts';
import type { NoticeTables } from './tables/notices.ts';
import type { NotificationTables } from './tables/notifications.ts';
import type { OwnershipTables } from './tables/ownership.ts';
import type { PeopleTables } from './tables/people.ts';
import type { PlanningTables } from './tables/planning.ts';
import type { PortfolioTables } from './tables/portfolios.ts';
import type { ReadingTables } from './tables/reading.ts';

// prettier-ignore
export interface Tables extends
  AccountTables,
  AttendanceTables,
  CareTables,
  DocumentTables,
  FormTables,
  NoticeTables,
  MessageTables,
  NotificationTables,
  OwnershipTables,
  PeopleTables,
  PlanningTables,
  PortfolioTables,
  ReadingTables {}

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function createDatabase(databaseUrl: string): Database {
  const types = new pg.TypeOverrides();
  // A DATE has no time zone; as a JavaScript Date it would shift with the process's zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({ connectionString: databaseUrl, types, options: '-c jit=off' });
  // Without a listener, a dropped connection ends the process. The pool replaces it, and a running query rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
