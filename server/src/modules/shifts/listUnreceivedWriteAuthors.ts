import { and, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchAny } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import { idempotencyRecords } from '../../database/schema/idempotency';
import type { CashShiftRow } from '../../database/schema/shifts';

/** Returns the name of each employee who has reported, from another phone, a write that has not arrived. */
export async function listUnreceivedWriteAuthors(
  context: EmployeeContext,
  shift: CashShiftRow,
): Promise<string[]> {
  const reports = Object.entries(shift.unconfirmed_writes).filter(
    ([sessionId]) => sessionId !== context.sessionId,
  );
  const names: string[] = [];

  for (const [, { employee_id, idempotency_keys }] of reports) {
    const receivedCount = await context.database.$count(
      idempotencyRecords,
      and(
        eq(idempotencyRecords.org_id, context.organisation.id),
        eq(idempotencyRecords.employee_id, employee_id),
        matchAny(idempotencyRecords.key, idempotency_keys),
      ),
    );
    if (receivedCount < uniq(idempotency_keys).length) {
      names.push((await getRowById(context, employees, employee_id)).name);
    }
  }
  return uniq(names);
}
