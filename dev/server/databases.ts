import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ripieno_dev';

export const configuredDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** The URL of another database on the configured PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(configuredDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminQuery(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const { message, code } = error as pg.DatabaseError;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${message || code}). ` +
        'Start a PostgreSQL 15+ server, and set DATABASE_URL to a role that may create databases, ' +
        `for example ${DEFAULT_DATABASE_URL}`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const existing = await runAdminQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (existing.rowCount === 0) {
    const identifier = pg.escapeIdentifier(databaseName);
    await runAdminQuery(
      `create database ${identifier} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Creates the configured database if it is missing, or exits with one line that says what to do. */
export async function ensureConfiguredDatabase(): Promise<void> {
  try {
    await ensureDatabase(decodeURIComponent(new URL(configuredDatabaseUrl).pathname.slice(1)));
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
