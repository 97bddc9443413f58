import { Client } from 'pg';

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
) {
  const client = new Client(databaseUrl);
  await client.connect();

  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Terminates every connection to the database at `databaseUrl`, and to no other database. */
export async function dropDatabaseConnections(databaseUrl: string) {
  await queryDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );
}
