import { isSameReceipt } from '@domkrat/core/fiscal/receiptQr';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import {
  fiscalDocuments,
  type FiscalAttemptRow,
  type FiscalDocumentRow,
} from '../../../database/schema/fiscal';
import { cashShifts } from '../../../database/schema/shifts';
import type { TaskExecution } from '../../../integrations/fiscalRegister/taskExecution';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { markFiscalised } from '../../fiscal/documentQueue';
import { getFiscalDocument } from '../../fiscal/queries';
import { appendZReference } from '../../shifts/shiftWrites';
import { advanceCursor } from '../recovery/registerCursor';
import { finishAttempt } from './attempts';
import { reverseDuplicate } from './reverseDuplicate';

async function recordZReport(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  documentNumber: string | null,
): Promise<void> {
  const shift = await getRowById(context, cashShifts, document.shift_id);

  // A register shift that an opening report finds expired holds the previous shift's receipts.
  const shiftNumber = document.kind === 'opening_report' ? shift.number - 1 : shift.number;
  await appendZReference(context, shiftNumber, documentNumber);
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

    if (documentNumber) {
      await advanceCursor(context, Number(documentNumber));
    }

    const document = await getRowById(context, fiscalDocuments, attempt.document_id);
    if (task.type === 'closeShift') {
      await recordZReport(context, document, documentNumber);
    }
    if (!attempt.completes_document) {
      return;
    }

    if ('items' in task && document.resolved_by && !isRecordedExecution(document, execution)) {
      await reverseDuplicate(context, await getFiscalDocument(context, document.id), {
        taskType: task.type,
        documentNumber,
      });
    } else {
      await markFiscalised(context, document, {
        receipt_ref: documentNumber,
        fiscal_details: fiscalDetails,
        is_correction: task.type.endsWith('Correction'),
      });
    }
  });
}
