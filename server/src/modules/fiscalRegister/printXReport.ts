import type { EmployeeContext } from '../../context';
import { ConflictError } from '../../errors';
import { RegisterError } from '../../integrations/fiscalRegister/registerErrors';
import { runRepeatableTask } from '../../integrations/fiscalRegister/taskPolling';
import { getOpenShiftById } from '../shifts/queries';
import { findRegister, requireRegister } from './registerConnection';
import { buildOperator } from './worker/buildReceiptTask';

/** Prints the register's running totals. It changes no data, so it is neither stored nor retried. */
export async function printXReport(context: EmployeeContext, shiftId: string): Promise<void> {
  await getOpenShiftById(context, shiftId);

  try {
    const register = requireRegister(await findRegister(context));
    await runRepeatableTask(register, {
      type: 'reportX',
      operator: buildOperator(context.employee.role, context.employee.name),
    });
  } catch (error) {
    if (error instanceof RegisterError) {
      throw new ConflictError('register_unavailable', error.message, { reason: error.reason });
    }
    throw error;
  }
}
