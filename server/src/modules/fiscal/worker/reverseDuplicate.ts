import { randomUUID } from 'node:crypto';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { employees } from '../../../database/schema/employees';
import { fiscalDocuments } from '../../../database/schema/fiscal';
import type { ReceiptTaskType } from '../../../integrations/fiscalRegister/tasks';
import { notifyEmployees } from '../../notifications/notifyEmployees';
import type { FiscalDocumentDetail } from '../queries';

async function listDirectorIds(context: TenantWriteContext): Promise<string[]> {
  const directors = await context.database
    .select({ id: employees.id })
    .from(employees)
    .where(and(matchTenant(context, employees), eq(employees.role, 'director'), employees.active));
  return directors.map((director) => director.id);
}

/** Queues the opposite of a receipt that the register issued for a manually resolved document. */
export async function reverseDuplicate(
  context: TenantWriteContext,
  document: FiscalDocumentDetail,
  duplicate: { taskType: ReceiptTaskType; documentNumber: string | null },
): Promise<void> {
  const reversalId = randomUUID();
  await context.database.insert(fiscalDocuments).values({
    ...pick(document, ['org_id', 'order_id', 'shift_id', 'amount', 'content', 'created_by']),
    id: reversalId,
    kind: 'reversal',
    status: 'pending',
    reversed_task_type: duplicate.taskType,
    next_attempt_at: context.now,
    created_at: context.now,
  });

  await notifyEmployees(context, await listDirectorIds(context), {
    kind: 'receipt_failed',
    title: `Касса пробила дубль чека на ${formatMoney(document.amount)}`,
    body: `Чек по заказу № ${document.order_number} уже был внесён вручную. Дубль отменяется автоматически.`,
    screen_path: `receipt/${reversalId}`,
  });
  context.auditEvents.push({
    action: 'receipt.duplicate_reversed',
    entity_id: document.id,
    order_id: document.order_id ?? undefined,
    details: { amount: document.amount, document_number: duplicate.documentNumber },
  });
}
