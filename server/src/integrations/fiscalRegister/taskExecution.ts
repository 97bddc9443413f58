import { convertToKopecks } from '@domkrat/core/common/money';
import { OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import { fiscalDetailsSchema, type FiscalDetails } from '@domkrat/core/fiscal/schemas';
import { z } from 'zod';
import type { RegisterClient } from './registerClient';
import { readRegisterState, registerSumSchema, type RegisterState } from './registerState';
import { mayBeReceipt, readStoredDocument, type StoredDocument } from './storedDocuments';
import type { DocumentTask, ReceiptTask, ReceiptTaskType, ShiftTask } from './tasks';

/** What the register produced for a task. */
export interface TaskExecution {
  /** Null for `cashIn` and `cashOut`, which the fiscal storage does not record. */
  documentNumber: string | null;
  /** Set for a receipt. */
  fiscalDetails: FiscalDetails | null;
  isPrinted: boolean;
}

/** After a blocked queue, a result can hold only the document number. */
const fiscalResultSchema = z.object({
  fiscalParams: z.object({
    fiscalDocumentNumber: z.number().transform(String),
    fiscalDocumentSign: z.string().optional(),
    fiscalDocumentDateTime: z.string().optional(),
    fnNumber: z.string().optional(),
    registrationNumber: z.string().optional(),
    shiftNumber: z.number().optional(),
    fiscalReceiptNumber: z.number().optional(),
    total: registerSumSchema.optional(),
  }),
  warnings: z.object({ notPrinted: z.boolean().optional() }).nullish(),
});
type FiscalParams = z.output<typeof fiscalResultSchema>['fiscalParams'];

const NON_FISCAL_EXECUTION: TaskExecution = {
  documentNumber: null,
  fiscalDetails: null,
  isPrinted: true,
};

export function getOperationType(taskType: ReceiptTaskType): number {
  return taskType.startsWith('sellReturn') ? OPERATION_TYPES.saleReturn : OPERATION_TYPES.sale;
}

function buildFiscalDetails(task: ReceiptTask, params: FiscalParams): FiscalDetails | null {
  const result = fiscalDetailsSchema.safeParse({
    issued_at: params.fiscalDocumentDateTime?.slice(0, 'YYYY-MM-DDTHH:mm'.length),
    amount: params.total,
    fn_number: params.fnNumber,
    document_number: params.fiscalDocumentNumber,
    fiscal_sign: params.fiscalDocumentSign,
    operation_type: getOperationType(task.type),
    registration_number: params.registrationNumber,
    shift_number: params.shiftNumber,
    receipt_number: params.fiscalReceiptNumber,
  });
  return result.data ?? null;
}

/** Reads the `result` of a task with status `ready`. It never throws: the task was executed. */
export function parseTaskExecution(task: DocumentTask, result: unknown): TaskExecution {
  const { data } = fiscalResultSchema.safeParse(result);
  if (!data) {
    return NON_FISCAL_EXECUTION;
  }

  return {
    documentNumber: data.fiscalParams.fiscalDocumentNumber,
    fiscalDetails: 'items' in task ? buildFiscalDetails(task, data.fiscalParams) : null,
    isPrinted: !data.warnings?.notPrinted,
  };
}

function isDocumentOfTask(document: StoredDocument, task: ReceiptTask | ShiftTask): boolean {
  if (!('items' in task)) {
    return document.type === task.type;
  }
  return task.items.some(
    (item) => item.type === 'userAttribute' && item.value === document.documentId,
  );
}

/** True for an incompletely read document in which nothing contradicts `task`. */
function mayBeDocumentOfTask(document: StoredDocument, task: ReceiptTask): boolean {
  const { isComplete, documentId, fiscalDetails } = document;
  if (isComplete || documentId || !mayBeReceipt(document)) {
    return false;
  }
  return (
    !fiscalDetails ||
    (fiscalDetails.amount === convertToKopecks(task.total) &&
      fiscalDetails.operation_type === getOperationType(task.type))
  );
}

function buildStoredExecution({ number, fiscalDetails }: StoredDocument): TaskExecution {
  return { documentNumber: String(number), fiscalDetails, isPrinted: true };
}

/**
 * Decides from the device's own records whether `task` was executed after `countersBefore` were
 * read. Returns null when it was not.
 */
export async function findTaskExecution(
  register: RegisterClient,
  task: DocumentTask,
  countersBefore: Pick<RegisterState, 'lastDocumentNumber' | 'cashOperationCount'>,
): Promise<TaskExecution | null> {
  const { lastDocumentNumber, cashOperationCount } = await readRegisterState(register);
  if ('cashSum' in task) {
    return cashOperationCount > countersBefore.cashOperationCount ? NON_FISCAL_EXECUTION : null;
  }

  let likelyDocument: StoredDocument | undefined;
  for (let number = countersBefore.lastDocumentNumber + 1; number <= lastDocumentNumber; number++) {
    const document = await readStoredDocument(register, number);
    if (isDocumentOfTask(document, task)) {
      return buildStoredExecution(document);
    }
    if ('items' in task && mayBeDocumentOfTask(document, task)) {
      likelyDocument ??= document;
    }
  }

  // No other task is sent while this one is unresolved, so a receipt like it is taken as its own.
  return likelyDocument ? buildStoredExecution(likelyDocument) : null;
}
