import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import type { EmployeeContext, WriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { cashShifts } from '../../database/schema/shifts';
import { waitUntil } from '../../writes/waitUntil';
import { isDue, requeueRetryableDocuments } from '../fiscal/documentQueue';
import { enqueueFiscalQueueJob } from '../fiscal/queueJob';
import { getShift } from '../shifts/shiftDetails';
import { findLastAttempt, scheduleFollowUp } from './worker/attempts';

const OUTCOME_TIMEOUT_MS = 5 * SECOND_MS;

/** Makes a failed Z report and the rest of an unprinted document due at once. */
export async function retryShiftPrinting(context: WriteContext, shiftId: string): Promise<string> {
  const shift = await getRowById(context, cashShifts, shiftId);

  await requeueRetryableDocuments(context);
  await scheduleFollowUp(context);
  await enqueueFiscalQueueJob(context.database, context.organisation.id);
  return shift.id;
}

async function isRetryFinished(context: EmployeeContext, shiftId: string): Promise<boolean> {
  const shift = await getShift(context, shiftId);
  const lastAttempt = await findLastAttempt(context);
  const isPrinting =
    !!shift.print_failure_reason &&
    isDue(lastAttempt?.follow_up_at, context.services.clock.now().toISOString());

  return !isPrinting && shift.z_report?.status !== 'pending';
}

/** Returns the shift once the worker has tried again, or after the timeout. */
export async function waitForShiftPrinting(
  context: EmployeeContext,
  shiftId: string,
): Promise<CashShift> {
  await waitUntil(context, OUTCOME_TIMEOUT_MS, () => isRetryFinished(context, shiftId));
  return getShift(context, shiftId);
}
