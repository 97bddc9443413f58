// A function here that throws leaves the attempt `unknown`, so the next run polls the same uuid.
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { isPlainObject, noop } from 'es-toolkit';
import type { FiscalAttemptRow } from '../../../database/schema/fiscal';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';
import {
  CONNECTION_ERROR_CODES,
  convertDriverError,
  RegisterError,
  UnknownDriverError,
  type DriverError,
} from '../../../integrations/fiscalRegister/registerErrors';
import { classifyError } from '../../../integrations/fiscalRegister/registerState';
import {
  findTaskExecution,
  parseTaskExecution,
  type TaskExecution,
} from '../../../integrations/fiscalRegister/taskExecution';
import { waitForTaskResult } from '../../../integrations/fiscalRegister/taskPolling';

/** After this time the job ends and the next one continues to poll. */
const POLL_TIMEOUT_MS = 2 * SECOND_MS;

/** Takes the uuid of an abandoned attempt, so a delayed POST of that attempt gets a 409. */
const TOMBSTONE_TASK = { type: 'getShiftStatus' } as const;

export type AttemptOutcome =
  | { type: 'running' }
  | { type: 'executed'; execution: TaskExecution }
  | { type: 'rejected'; errorCode: number; error: RegisterError }
  | { type: 'cancelled' };

function isTombstoneResult(result: unknown): boolean {
  return isPlainObject(result) && 'shiftStatus' in result;
}

function findAttemptExecution(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<TaskExecution | null> {
  return findTaskExecution(register, attempt.task, {
    lastDocumentNumber: attempt.last_document_number,
    cashOperationCount: attempt.cash_operation_count,
  });
}

async function findUnreportedExecution(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<AttemptOutcome | null> {
  const execution = await findAttemptExecution(register, attempt);
  return execution && { type: 'executed', execution };
}

/** Completes a result that lacks its fiscal details from the fiscal storage, if that can be read. */
async function readExecution(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
  result: unknown,
): Promise<AttemptOutcome> {
  const execution = parseTaskExecution(attempt.task, result);
  const isComplete = 'items' in attempt.task ? execution.fiscalDetails : execution.documentNumber;
  if (isComplete || 'cashSum' in attempt.task) {
    return { type: 'executed', execution };
  }

  const storedExecution = await findAttemptExecution(register, attempt).catch(() => null);
  return {
    type: 'executed',
    execution: { ...execution, ...storedExecution, isPrinted: execution.isPrinted },
  };
}

/** Neither a lost connection nor an unknown error proves that the task was not executed. */
async function readRejection(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
  driverError: DriverError,
): Promise<AttemptOutcome> {
  const errorCode = driverError.code;
  const error = convertDriverError(driverError);
  const mayBeExecuted =
    CONNECTION_ERROR_CODES.includes(errorCode) || error instanceof UnknownDriverError;
  const outcome = mayBeExecuted ? await findUnreportedExecution(register, attempt) : null;

  return outcome ?? { type: 'rejected', errorCode, error: await classifyError(register, error) };
}

async function pollOutcome(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<AttemptOutcome> {
  const taskResult = await waitForTaskResult(register, attempt.id, POLL_TIMEOUT_MS);
  if (!taskResult) {
    throw new RegisterError('register_unreachable', `Request ${attempt.id} was not received`);
  }

  const { status, error, result } = taskResult;
  switch (status) {
    case 'wait':
    case 'inProgress':
      return { type: 'running' };
    case 'blocked':
      throw new RegisterError('queue_blocked', `Request ${attempt.id} has status blocked`);
    case 'canceled':
      return { type: 'cancelled' };
    case 'ready':
      return isTombstoneResult(result)
        ? { type: 'cancelled' }
        : readExecution(register, attempt, result);
    case 'error':
    case 'interrupted':
      return readRejection(register, attempt, error);
  }
}

export async function sendAttempt(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<AttemptOutcome> {
  // A failed POST may have been delivered, so only the poll decides the outcome.
  await register.submitTask(attempt.id, attempt.task).catch(noop);
  return pollOutcome(register, attempt);
}

/** Continues an attempt that an earlier or a concurrent run has committed. */
export async function resumeAttempt(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<AttemptOutcome> {
  if (await register.findTaskResult(attempt.id)) {
    return pollOutcome(register, attempt);
  }

  // An unknown uuid can also mean that the register lost its record of an executed request.
  return (await findUnreportedExecution(register, attempt)) ?? sendAttempt(register, attempt);
}

/** Stops an attempt whose receipt the director has recorded, and finds out if that came too late. */
export async function abandonAttempt(
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<AttemptOutcome> {
  if (await register.findTaskResult(attempt.id)) {
    await register.cancelTask(attempt.id);
    return pollOutcome(register, attempt);
  }

  const outcome = await findUnreportedExecution(register, attempt);
  if (outcome) {
    return outcome;
  }

  await register.submitTask(attempt.id, TOMBSTONE_TASK);
  return pollOutcome(register, attempt);
}
