import { describeFailure, type FailureReason } from '@domkrat/core/fiscal/failureReasons';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import { fiscalDocuments, type FiscalAttemptRow } from '../../../database/schema/fiscal';
import { cashShifts } from '../../../database/schema/shifts';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';
import {
  RegisterError,
  UnknownDriverError,
} from '../../../integrations/fiscalRegister/registerErrors';
import { runRepeatableTask } from '../../../integrations/fiscalRegister/taskPolling';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { savePrintFailure } from '../../shifts/shiftWrites';
import { markAttemptPrinted } from './attempts';
import { notifyCashiers } from './recordFailure';

/** Shows on the shift why a registered document is unprinted. A null `reason` means it is printed. */
async function recordPrintState(
  context: TenantWriteContext,
  attempt: FiscalAttemptRow,
  reason: FailureReason | null,
): Promise<void> {
  const document = await getRowById(context, fiscalDocuments, attempt.document_id);
  const shift = await getRowById(context, cashShifts, document.shift_id);
  if (attempt.status !== 'executed' || shift.print_failure_reason === reason) {
    return;
  }

  await savePrintFailure(context, shift.id, reason);
  if (!shift.print_failure_reason) {
    await notifyCashiers(context, document, {
      title: document.content ? 'Чек пробит, но не напечатан' : 'Отчёт снят, но не напечатан',
      body: describeFailure(reason),
      screen_path: 'shift',
    });
  }
}

/** Prints the rest of the attempt's document. Throws a `RegisterError` while that is impossible. */
export async function continuePrinting(
  { services, organisation }: TenantContext,
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<void> {
  try {
    await runRepeatableTask(register, { type: 'continuePrint' });
  } catch (error) {
    if (!(error instanceof RegisterError)) {
      throw error;
    }
    // An unknown error can mean that nothing is left to print, and must not stop the queue.
    if (!(error instanceof UnknownDriverError)) {
      await runTenantWrite(services, organisation.id, (context) =>
        recordPrintState(context, attempt, error.reason),
      );
      throw error;
    }
  }

  await runTenantWrite(services, organisation.id, async (context) => {
    await markAttemptPrinted(context, attempt.id);
    await recordPrintState(context, attempt, null);
  });
}
