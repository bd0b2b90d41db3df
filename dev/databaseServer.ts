import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/';

/** The URL of `databaseName` on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `task` on the maintenance database. Exits with one line of advice when PostgreSQL refuses the connection. */
export async function runOnDatabaseServer<Result>(task: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    const problem =
      error instanceof pg.DatabaseError ? `refused the login of ${client.user}` : 'is not reachable: start it, or';
    const advice = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/ to a user who may create databases.';
    console.error(
      `PostgreSQL at ${client.host}:${client.port} ${problem}${error instanceof pg.DatabaseError ? ':' : ''} ${advice}`,
    );
    process.exit(1);
  });
  return task(client).finally(() => client.end());
}

export async function checkDatabaseExists(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}
