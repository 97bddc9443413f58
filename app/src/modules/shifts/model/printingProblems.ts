import { describeFailure, getFailureText } from '@domkrat/core/fiscal/failureReasons';
import type { CashShift } from '@domkrat/core/shifts/schemas';

export interface PrintingProblem {
  shiftId: string;
  title: string;
  remedy: string;
  retryLabel: string;
}

/** Returns the shift's failed Z report, or else its document that the register has not printed. */
export function findPrintingProblem(shift: CashShift): PrintingProblem | null {
  const { id: shiftId, number, z_report, print_failure_reason } = shift;

  if (z_report?.status === 'failed') {
    return {
      shiftId,
      title: `Z-отчёт смены № ${number} не снят`,
      remedy: describeFailure(z_report.failure_reason),
      retryLabel: 'Снять Z-отчёт',
    };
  }
  if (print_failure_reason) {
    const { cause, remedy } = getFailureText(print_failure_reason);
    return {
      shiftId,
      title: cause,
      remedy: `${remedy} Последний документ пробит, но не допечатан.`,
      retryLabel: 'Допечатать',
    };
  }
  return null;
}

export function listPrintingProblems(shifts: readonly CashShift[]): PrintingProblem[] {
  return shifts.flatMap((shift) => findPrintingProblem(shift) ?? []);
}
