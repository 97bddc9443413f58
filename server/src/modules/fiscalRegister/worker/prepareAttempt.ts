import { isContentFailure } from '@domkrat/core/fiscal/failureReasons';
import { supportsCorrections, supportsMarking } from '@domkrat/core/fiscal/ffdVersions';
import { isDocumentUnresolved } from '@domkrat/core/fiscal/schemas';
import { isEqual } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import {
  fiscalDocuments,
  type FiscalAttemptRow,
  type FiscalDocumentRow,
} from '../../../database/schema/fiscal';
import {
  listMarkedPositions,
  validateMarkingCodes,
} from '../../../integrations/fiscalRegister/markingValidation';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';
import { RegisterError } from '../../../integrations/fiscalRegister/registerErrors';
import {
  classifyError,
  readRegisterState,
  type RegisterState,
} from '../../../integrations/fiscalRegister/registerState';
import type { DocumentTask } from '../../../integrations/fiscalRegister/tasks';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { markFiscalised } from '../../fiscal/documentQueue';
import { getFiscalDocument } from '../../fiscal/queries';
import { applyCurrentTaxSettings } from '../../fiscal/receiptAmendments';
import { getCurrentTaxSettings } from '../../fiscal/receiptAttributes';
import { getCompletingRequest } from '../recovery/getCompletingRequest';
import { hasPossibleMatch } from '../recovery/queries';
import { readUnknownDocuments } from '../recovery/readUnknownDocuments';
import { insertNextAttempt, type NewAttempt } from './attempts';
import { planCompletingTask, planNextTask } from './planNextTask';
import { recordContentRejection } from './recordFailure';

function hasCorrectedTaxSettings(context: TenantContext, document: FiscalDocumentRow): boolean {
  const { is_tax_rejected, tax_settings } = document;
  return (
    is_tax_rejected && !!tax_settings && !isEqual(tax_settings, getCurrentTaxSettings(context))
  );
}

/** Returns the task with its marking codes checked, or the error that fails only its receipt. */
async function checkTask(
  register: RegisterClient,
  task: DocumentTask,
  { ffdVersion }: RegisterState,
): Promise<DocumentTask | RegisterError> {
  if (!('items' in task)) {
    return task;
  }
  if (
    (task.correctionType && !supportsCorrections(ffdVersion)) ||
    (listMarkedPositions(task).length > 0 && !supportsMarking(ffdVersion))
  ) {
    return new RegisterError('ffd_outdated', `FFD ${ffdVersion} cannot hold this ${task.type}`);
  }

  try {
    return await validateMarkingCodes(register, task);
  } catch (error) {
    const failure = error instanceof RegisterError ? await classifyError(register, error) : error;
    if (failure instanceof RegisterError && isContentFailure(failure.reason)) {
      return failure;
    }
    throw failure;
  }
}

/** A code of a failed receipt can be replaced at any time, so its attempt is committed under the lock. */
function commitAttempt(
  context: TenantContext,
  document: FiscalDocumentRow,
  lastAttempt: FiscalAttemptRow | undefined,
  attempt: NewAttempt,
): Promise<FiscalAttemptRow | undefined> {
  const hasCodes = document.content?.positions.some((position) => position.marking_code);
  if (!hasCodes) {
    return insertNextAttempt(context, lastAttempt, attempt);
  }

  return runTenantWrite(context.services, context.organisation.id, async (writeContext) => {
    const { content } = await getFiscalDocument(writeContext, document.id);
    return isEqual(content, document.content)
      ? insertNextAttempt(writeContext, lastAttempt, attempt)
      : undefined;
  });
}

/**
 * Commits the document's next attempt and returns it. Returns undefined after any other step
 * towards sending it, or when another worker was first.
 */
export async function prepareAttempt(
  context: TenantContext,
  register: RegisterClient,
  documentId: string,
  lastAttempt: FiscalAttemptRow | undefined,
): Promise<FiscalAttemptRow | undefined> {
  const { services, organisation } = context;
  const state = await readRegisterState(register);
  if (await readUnknownDocuments(context, register, state, lastAttempt)) {
    return undefined;
  }

  const document = await getFiscalDocument(context, documentId);
  const isPossibleDuplicate =
    !!document.content && !document.is_confirmed_new && (await hasPossibleMatch(context, document));

  // The status is read last: attaching the match to this document also makes the check above false.
  if (!isDocumentUnresolved(await getRowById(context, fiscalDocuments, documentId))) {
    return undefined;
  }
  if (isPossibleDuplicate) {
    await recordContentRejection(context, document, { reason: 'possible_duplicate', detail: null });
    return undefined;
  }
  if (hasCorrectedTaxSettings(context, document)) {
    await runTenantWrite(services, organisation.id, (writeContext) =>
      applyCurrentTaxSettings(writeContext, document),
    );
    return undefined;
  }

  const request = document.content
    ? undefined
    : await getCompletingRequest(context, register, document.id);
  // The register answers a known uuid with the stored result and executes nothing.
  const plan = request?.isSubmitted
    ? planCompletingTask(document)
    : planNextTask(context, document, state);
  if (!plan) {
    await runTenantWrite(services, organisation.id, (writeContext) =>
      markFiscalised(writeContext, document),
    );
    return undefined;
  }

  const task = await checkTask(register, plan.task, state);
  if (task instanceof RegisterError) {
    await recordContentRejection(context, document, task);
    return undefined;
  }

  return commitAttempt(context, document, lastAttempt, {
    id: plan.completesDocument ? request?.id : undefined,
    document_id: document.id,
    task,
    completes_document: plan.completesDocument,
    last_document_number: state.lastDocumentNumber,
    cash_operation_count: state.cashOperationCount,
  });
}
