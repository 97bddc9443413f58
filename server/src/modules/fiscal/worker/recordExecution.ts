import { isSameReceipt } from '@domkrat/core/fiscal/receiptQr';
import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchRow, matchTenant } from '../../../database/conditions';
import {
  fiscalDocuments,
  type FiscalAttemptRow,
  type FiscalDocumentRow,
} from '../../../database/schema/fiscal';
import { cashShifts } from '../../../database/schema/shifts';
import type { TaskExecution } from '../../../integrations/fiscalRegister/taskExecution';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { getFiscalDocument } from '../queries';
import { finishAttempt } from './attempts';
import { DEQUEUED_FIELDS, requeueRetryableDocuments } from './documentQueue';
import { reverseDuplicate } from './reverseDuplicate';

type FiscalisedFields = Partial<
  Pick<FiscalDocumentRow, 'receipt_ref' | 'fiscal_details' | 'is_correction' | 'resolved_by'>
>;

/** Removes `document` from the queue and requeues the documents that waited behind it. */
export async function markFiscalised(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  fields: FiscalisedFields = {},
): Promise<void> {
  await context.database
    .update(fiscalDocuments)
    .set({ ...DEQUEUED_FIELDS, ...fields, status: 'fiscalised' })
    .where(matchRow(context, fiscalDocuments, document.id));
  await requeueRetryableDocuments(context, document.order_id);
}

async function appendZReference(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  documentNumber: string | null,
): Promise<void> {
  const [shift] = await context.database
    .select({ number: cashShifts.number })
    .from(cashShifts)
    .where(matchRow(context, cashShifts, document.shift_id));
  if (!shift) {
    return;
  }

  // A register shift that an opening report finds expired holds the previous shift's receipts.
  const shiftNumber = document.kind === 'opening_report' ? shift.number - 1 : shift.number;
  await context.database
    .update(cashShifts)
    .set({ z_ref: sql`concat_ws(', ', ${cashShifts.z_ref}, ${documentNumber}::text)` })
    .where(and(matchTenant(context, cashShifts), eq(cashShifts.number, shiftNumber)));
}

/** True when the director recorded the very receipt that this execution produced. */
function isRecordedExecution(document: FiscalDocumentRow, execution: TaskExecution): boolean {
  return (
    !!document.fiscal_details &&
    !!execution.fiscalDetails &&
    isSameReceipt(document.fiscal_details, execution.fiscalDetails)
  );
}

/** Stores an executed attempt and all its consequences in one transaction. */
export function recordExecution(
  { services, organisation }: TenantContext,
  attempt: FiscalAttemptRow,
  execution: TaskExecution,
): Promise<void> {
  const { task } = attempt;
  const { documentNumber, fiscalDetails, isPrinted } = execution;

  return runTenantWrite(services, organisation.id, async (context) => {
    const isFirstOutcome = await finishAttempt(context, attempt.id, {
      status: 'executed',
      is_print_pending: !isPrinted,
      follow_up_at: isPrinted ? null : context.now,
    });
    if (!isFirstOutcome) {
      return;
    }

    const document = await getFiscalDocument(context, attempt.document_id);
    if (task.type === 'closeShift') {
      await appendZReference(context, document, documentNumber);
    }
    if (!attempt.completes_document) {
      return;
    }

    if ('items' in task && document.resolved_by && !isRecordedExecution(document, execution)) {
      await reverseDuplicate(context, document, { taskType: task.type, documentNumber });
    } else {
      await markFiscalised(context, document, {
        receipt_ref: documentNumber,
        fiscal_details: fiscalDetails,
        is_correction: task.type.endsWith('Correction'),
      });
    }
  });
}
