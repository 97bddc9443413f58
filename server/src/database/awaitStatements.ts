import { DatabaseError } from 'pg';

const IN_FAILED_SQL_TRANSACTION = '25P02';

function isCausedByEarlierStatement(error: unknown): boolean {
  if (error instanceof DatabaseError) return error.code === IN_FAILED_SQL_TRANSACTION;
  return error instanceof Error && isCausedByEarlierStatement(error.cause);
}

/**
 * `Promise.all` for independent statements of one transaction, which the connection pipelines.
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
