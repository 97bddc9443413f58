import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/domkrat_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the `postgres` database of the cluster at `databaseUrl`. */
export async function runMaintenance(
  databaseUrl: string,
  runStatements: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });

  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(error)}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/domkrat_dev',
      { cause: error },
    );
  }

  try {
    await runStatements(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);

  return runMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

/** Nothing may be connected to `templateName` during the copy. */
export function cloneDatabase(databaseUrl: string, templateName: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, (client) =>
    client.query(`create database ${name} template ${escapeIdentifier(templateName)}`),
  );
}

/** Seeding commits thousands of times, and would otherwise wait for the disk at each commit. */
export function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, (client) =>
    client.query(`alter role current_user in database ${name} set synchronous_commit = off`),
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
