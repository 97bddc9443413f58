import { OPERATION_TYPES, parseReceiptQr } from '@domkrat/core/fiscal/receiptQr';
import { fiscalDetailsSchema, type FiscalDetails } from '@domkrat/core/fiscal/schemas';
import { z } from 'zod';
import type { RegisterClient } from './registerClient';
import { RegisterError } from './registerErrors';
import { readRegisterState, registerSumSchema, type RegisterState } from './registerState';
import { runRepeatableTask } from './taskPolling';
import type { DocumentTask, ReceiptTask, ReceiptTaskType, ShiftTask } from './tasks';

/** What the register produced for a task. */
export interface TaskExecution {
  /** Null for `cashIn` and `cashOut`, which the fiscal storage does not record. */
  documentNumber: string | null;
  /** Set for a receipt. */
  fiscalDetails: FiscalDetails | null;
  isPrinted: boolean;
}

const fiscalResultSchema = z.object({
  fiscalParams: z.object({
    fiscalDocumentNumber: z.number().transform(String),
    fiscalDocumentSign: z.string(),
    fiscalDocumentDateTime: z.string(),
    fnNumber: z.string(),
    registrationNumber: z.string().optional(),
    shiftNumber: z.number().optional(),
    fiscalReceiptNumber: z.number().optional(),
    total: registerSumSchema.optional(),
  }),
  warnings: z.object({ notPrinted: z.boolean().optional() }).nullish(),
});
type FiscalParams = z.output<typeof fiscalResultSchema>['fiscalParams'];

const storedDocumentSchema = z.object({
  documentTLV: z.looseObject({ fiscalDocumentType: z.string(), qr: z.string().default('') }),
});
type StoredDocument = z.output<typeof storedDocumentSchema>['documentTLV'];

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
    issued_at: params.fiscalDocumentDateTime.slice(0, 'YYYY-MM-DDTHH:mm'.length),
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

async function readStoredDocument(
  register: RegisterClient,
  fiscalDocumentNumber: number,
): Promise<StoredDocument> {
  const result = await runRepeatableTask(register, { type: 'getFnDocument', fiscalDocumentNumber });

  const { data } = storedDocumentSchema.safeParse(result);
  if (!data) {
    throw new RegisterError(
      'register_error',
      `Cannot parse stored document ${fiscalDocumentNumber}`,
    );
  }
  return data.documentTLV;
}

function isDocumentOfTask(document: StoredDocument, task: ReceiptTask | ShiftTask): boolean {
  if (!('items' in task)) {
    return document.fiscalDocumentType === task.type;
  }

  // The protocol does not document how tag 1084 is nested, so its value is searched as text.
  const documentText = JSON.stringify(document);
  return task.items.some(
    (item) => item.type === 'userAttribute' && documentText.includes(item.value),
  );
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

  for (let number = countersBefore.lastDocumentNumber + 1; number <= lastDocumentNumber; number++) {
    const document = await readStoredDocument(register, number);
    if (isDocumentOfTask(document, task)) {
      const fiscalDetails = parseReceiptQr(document.qr);
      return { documentNumber: String(number), fiscalDetails, isPrinted: true };
    }
  }

  return null;
}
