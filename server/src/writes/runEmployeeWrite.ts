import type { Conflict, Warning } from '@domkrat/core/api/envelope';
import { and, eq, sql } from 'drizzle-orm';
import type { EmployeeContext, WriteContext } from '../context';
import { definePreparedQuery } from '../database/connection';
import { idempotencyRecords } from '../database/schema/idempotency';
import { ConflictError, ValidationError } from '../errors';
import { DeferredConflictError } from './DeferredConflictError';
import { runTenantWrite } from './runTenantWrite';

/** The `request_hash` of a key that was discarded before its request arrived. */
export const DISCARDED_REQUEST_HASH = 'discarded';

export interface IdempotentRequest {
  key: string;
  requestHash: string;
}

export interface WriteOutcome {
  resourceId: string;
  revision: number;
  warnings: Warning[];
  conflicts: Conflict[];
}

const prepareRecordSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.org_id, sql.placeholder('orgId')),
        eq(idempotencyRecords.employee_id, sql.placeholder('employeeId')),
        eq(idempotencyRecords.key, sql.placeholder('key')),
      ),
    )
    .prepare('select_idempotency_record'),
);

const prepareRecordInsert = definePreparedQuery((database) =>
  database
    .insert(idempotencyRecords)
    .values({
      org_id: sql.placeholder('orgId'),
      employee_id: sql.placeholder('employeeId'),
      key: sql.placeholder('key'),
      request_hash: sql.placeholder('requestHash'),
      resource_id: sql.placeholder('resourceId'),
      write_revision: sql.placeholder('revision'),
      warnings: sql.placeholder('warnings'),
      conflicts: sql.placeholder('conflicts'),
    })
    .prepare('insert_idempotency_record'),
);

/** `runTenantWrite` on behalf of the signed-in employee. */
export async function runEmployeeWrite<Result>(
  employeeContext: EmployeeContext,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { services, organisation, employee, sessionId, permissions } = employeeContext;

  try {
    return await runTenantWrite(
      services,
      organisation.id,
      (context) => write({ ...context, employee, sessionId, permissions }),
      { employee, sessionId },
    );
  } catch (error) {
    if (error instanceof DeferredConflictError) {
      throw new ConflictError(error.code, error.message, await error.loadDetails(employeeContext));
    }
    throw error;
  }
}

async function findRecordedOutcome(
  context: WriteContext,
  { key, requestHash }: IdempotentRequest,
): Promise<WriteOutcome | undefined> {
  const [record] = await prepareRecordSelect(context.database).execute({
    orgId: context.organisation.id,
    employeeId: context.employee.id,
    key,
  });
  if (!record) {
    return undefined;
  }

  if (record.request_hash === DISCARDED_REQUEST_HASH) {
    throw new ConflictError('write_discarded', `Idempotency-Key ${key} was discarded`);
  }
  if (record.request_hash !== requestHash) {
    throw new ValidationError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used with a different request`,
    );
  }

  const { resource_id, write_revision, warnings, conflicts } = record;
  return { resourceId: resource_id, revision: write_revision, warnings, conflicts };
}

/**
 * Runs `write`, which returns the id of the written resource, at most once per idempotency key.
 * A repeated `request` returns the recorded outcome.
 */
export function runIdempotentWrite(
  employeeContext: EmployeeContext,
  request: IdempotentRequest | undefined,
  write: (context: WriteContext) => Promise<string>,
): Promise<WriteOutcome> {
  return runEmployeeWrite(employeeContext, async (context) => {
    const recordedOutcome = request && (await findRecordedOutcome(context, request));
    if (recordedOutcome) {
      return recordedOutcome;
    }

    const resourceId = await write(context);
    const { revision, warnings, conflicts } = context;
    const outcome = { resourceId, revision, warnings, conflicts };

    if (request) {
      await prepareRecordInsert(context.database).execute({
        orgId: context.organisation.id,
        employeeId: context.employee.id,
        ...request,
        ...outcome,
      });
    }

    return outcome;
  });
}
