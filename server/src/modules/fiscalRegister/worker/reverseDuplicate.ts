import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatReceiptSubject } from '@domkrat/core/fiscal/schemas';
import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { employees } from '../../../database/schema/employees';
import type { ReceiptTaskType } from '../../../integrations/fiscalRegister/tasks';
import { createReversalDocument } from '../../fiscal/createFiscalDocument';
import type { FiscalDocumentDetail } from '../../fiscal/queries';
import { notifyEmployees } from '../../notifications/notifyEmployees';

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
  const reversalId = await createReversalDocument(context, document, duplicate.taskType);

  await notifyEmployees(context, await listDirectorIds(context), {
    kind: 'receipt_failed',
    title: `Касса пробила дубль чека на ${formatMoney(document.amount)}`,
    body: `Чек по ${formatReceiptSubject(document.order_number)} уже был внесён вручную. Дубль отменяется автоматически.`,
    screen_path: `receipt/${reversalId}`,
  });
  context.auditEvents.push({
    action: 'receipt.duplicate_reversed',
    entity_id: document.id,
    order_id: document.order_id ?? undefined,
    details: { amount: document.amount, document_number: duplicate.documentNumber },
  });
}
