import { without } from 'es-toolkit';
import type { CashShift } from './schemas';

export interface ZReportNumbers {
  /** The report that closed the shift on the register. Null until the register has made it. */
  closingNumber: string | null;
  /** The reports that the register's 24-hour limit forced while the shift was open. */
  interimNumbers: string[];
}

/** Splits the fiscal document numbers of `z_ref`. */
export function getZReportNumbers(shift: Pick<CashShift, 'z_ref' | 'z_report'>): ZReportNumbers {
  const numbers = shift.z_ref ? shift.z_ref.split(', ') : [];
  const closingNumber = shift.z_report?.receipt_ref ?? null;

  return { closingNumber, interimNumbers: without(numbers, closingNumber ?? '') };
}
