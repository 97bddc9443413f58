import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { isContentFailure } from '@domkrat/core/fiscal/failureReasons';
import type { TenantContext } from '../../../context';
import type { FiscalAttemptRow } from '../../../database/schema/fiscal';
import {
  isPrinterFailure,
  RegisterError,
  STATE_ERROR_CODES,
} from '../../../integrations/fiscalRegister/registerErrors';
import { getFiscalDocument } from '../../fiscal/queries';
import type { AttemptOutcome } from './attemptOutcome';
import { findPreviousErrorCode, finishAttempt } from './attempts';
import { recordExecution } from './recordExecution';
import { recordContentRejection } from './recordFailure';

/** A task that runs for longer is reported as a failure, and still polled. */
const MAX_RUNNING_TIME_MS = 2 * MINUTE_MS;

async function recordRejection(
  context: TenantContext,
  attempt: FiscalAttemptRow,
  { errorCode, error }: { errorCode: number; error: RegisterError },
): Promise<void> {
  const isFirstOutcome = await finishAttempt(context, attempt.id, {
    status: 'not_executed',
    error_code: errorCode,
    is_print_pending: isPrinterFailure(error),
  });
  if (!isFirstOutcome) {
    return;
  }

  // The state changed after planning. The document stays due, and the next plan removes the cause.
  if (
    STATE_ERROR_CODES.includes(errorCode) &&
    (await findPreviousErrorCode(context, attempt)) === null
  ) {
    return;
  }

  if (!isContentFailure(error.reason)) {
    throw error;
  }

  // A later document sent before an opening or a Z report would enter the wrong register shift.
  const document = await getFiscalDocument(context, attempt.document_id);
  if (document.kind === 'opening_report' || document.kind === 'z_report') {
    throw new RegisterError('register_error', error.message, error.detail);
  }
  await recordContentRejection(context, document, error);
}

/** Throws a `RegisterError` when `outcome` must stop the whole queue. */
export async function recordOutcome(
  context: TenantContext,
  attempt: FiscalAttemptRow,
  outcome: AttemptOutcome,
): Promise<void> {
  switch (outcome.type) {
    case 'executed':
      return recordExecution(context, attempt, outcome.execution);
    case 'rejected':
      return recordRejection(context, attempt, outcome);
    case 'cancelled':
      await finishAttempt(context, attempt.id, { status: 'not_executed' });
      return;
    case 'running':
      if (context.now > addMilliseconds(attempt.created_at, MAX_RUNNING_TIME_MS)) {
        throw new RegisterError('register_busy', `Request ${attempt.id} is still running`);
      }
  }
}
