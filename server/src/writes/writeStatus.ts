import type { DiscardWriteInput, WriteStatus } from '@domkrat/core/sync/writeStatus';
import { and, eq } from 'drizzle-orm';
import type { EmployeeContext, WriteContext } from '../context';
import { idempotencyRecords } from '../database/schema/idempotency';
import { DISCARDED_REQUEST_HASH } from './runEmployeeWrite';

/** Returns what became of the employee's own write with the idempotency key `key`. */
export async function getWriteStatus(context: EmployeeContext, key: string): Promise<WriteStatus> {
  const [record] = await context.database
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.org_id, context.organisation.id),
        eq(idempotencyRecords.employee_id, context.employee.id),
        eq(idempotencyRecords.key, key),
      ),
    );

  if (!record) {
    return { status: 'not_received', revision: null };
  }
  const status = record.request_hash === DISCARDED_REQUEST_HASH ? 'discarded' : 'applied';
  return { status, revision: record.write_revision };
}

/**
 * Occupies an unused key, and leaves an applied write as it is. The organisation's lock orders this
 * against a delayed request, so exactly one of the two takes the key. Returns the key.
 */
export async function discardWrite(
  context: WriteContext,
  { idempotency_key: key, description }: DiscardWriteInput,
): Promise<string> {
  const { status } = await getWriteStatus(context, key);
  if (status !== 'not_received') {
    return key;
  }

  await context.database.insert(idempotencyRecords).values({
    org_id: context.organisation.id,
    employee_id: context.employee.id,
    key,
    request_hash: DISCARDED_REQUEST_HASH,
    resource_id: '',
    write_revision: context.revision,
    warnings: [],
    conflicts: [],
  });
  context.auditEvents.push({
    action: 'money_write.discarded',
    entity_id: context.employee.id,
    details: { description },
  });
  return key;
}
