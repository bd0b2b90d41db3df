import { getPlainText, type RichText } from '@childcare/core/richText/richText.ts';
import { sql, type RawBuilder } from 'kysely';
import { formatCsv, type CsvRow } from '../../csv/sendCsv.ts';
import type { Database } from '../../database/database.ts';

const BATCH_SIZE = 500;

/** Credentials, device state and data derived from other tables. Every other table with `org_id` is exported. */
const EXCLUDED_TABLE_NAMES = [
  'child_mention',
  'document_search',
  'invite',
  'mutation',
  'notification',
  'organisation_export',
  'portfolio',
  'profile_photo',
  'push_token',
  'session',
];

type Row = Record<string, unknown>;

export async function listExportedTableNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'org_id' and table_name <> all(${EXCLUDED_TABLE_NAMES})
    order by name`.execute(database);
  return ['organisation', ...rows.map(({ name }) => name)];
}

/** Reads a query in batches. `transaction` must be one, because a cursor lives only that long. */
export async function* readBatches<Result>(
  transaction: Database,
  query: RawBuilder<unknown>,
): AsyncGenerator<Result[]> {
  await sql`declare export_cursor no scroll cursor for ${query}`.execute(transaction);
  while (true) {
    const { rows } = await sql<Result>`fetch ${sql.lit(BATCH_SIZE)} from export_cursor`.execute(transaction);
    if (rows.length === 0) {
      break;
    }
    yield rows;
  }
  await sql`close export_cursor`.execute(transaction);
}

function selectRows(tableName: string, orgId: string): RawBuilder<unknown> {
  if (tableName === 'app_user') {
    return sql`select app_user.*, email from app_user join account on account.id = account_id where org_id = ${orgId}`;
  }
  if (tableName === 'service_device') {
    return sql`select id, name, status, requester_id, changed_at from service_device where org_id = ${orgId}`;
  }
  return sql`select * from ${sql.table(tableName)} where ${sql.ref(tableName === 'organisation' ? 'id' : 'org_id')} = ${orgId}`;
}

export async function* generateJson(transaction: Database, tableName: string, orgId: string): AsyncGenerator<Buffer> {
  let separator = '\n';
  yield Buffer.from('[');
  for await (const rows of readBatches<Row>(transaction, selectRows(tableName, orgId))) {
    yield Buffer.from(separator + rows.map((row) => JSON.stringify(row)).join(',\n'));
    separator = ',\n';
  }
  yield Buffer.from('\n]\n');
}

function formatCell(value: unknown): CsvRow[number] {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    return value.toISOString();
  }
  return (value as Partial<RichText>).type === 'doc' ? getPlainText(value as RichText) : JSON.stringify(value);
}

export async function* generateCsv(transaction: Database, tableName: string, orgId: string): AsyncGenerator<Buffer> {
  let hasHeader = false;
  for await (const rows of readBatches<Row>(transaction, selectRows(tableName, orgId))) {
    const cellRows = rows.map((row) => Object.values(row).map(formatCell));
    // Only the first batch keeps its byte order mark.
    yield Buffer.from(hasHeader ? formatCsv(cellRows).slice(1) : formatCsv([Object.keys(rows[0] ?? {}), ...cellRows]));
    hasHeader = true;
  }
}
