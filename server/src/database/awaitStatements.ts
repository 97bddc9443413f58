import { DatabaseError } from 'pg';

const IN_FAILED_SQL_TRANSACTION = '25P02';
// The second use of a prepared statement gets this when its first use was not parsed.
const INVALID_SQL_STATEMENT_NAME = '26000';

function isCausedByEarlierStatement(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return error.code === IN_FAILED_SQL_TRANSACTION || error.code === INVALID_SQL_STATEMENT_NAME;
  }
  return error instanceof Error && isCausedByEarlierStatement(error.cause);
}

/**
 * `Promise.all` for statements of one transaction that do not need each other's results. The
 * connection pipelines them, and PostgreSQL runs them in the order in which they were sent.
 * It rejects only after every promise has settled, so no statement is sent after the rollback,
 * and with the error that aborted the transaction.
 */
export async function awaitStatements<Results extends unknown[]>(
  ...promises: { [Index in keyof Results]: Promise<Results[Index]> }
): Promise<Results> {
  const values: unknown[] = [];
  const errors: unknown[] = [];

  for (const result of await Promise.allSettled<unknown>(promises)) {
    if (result.status === 'fulfilled') values.push(result.value);
    else errors.push(result.reason);
  }

  if (errors.length > 0) {
    throw errors.find((error) => !isCausedByEarlierStatement(error)) ?? errors[0];
  }
  return values as Results;
}
