import type { LocalDate } from '@domkrat/core/common/localTime';
import type { CashFlowEntry } from '@domkrat/core/finance/reportSchemas';
import { sortBy } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import {
  listClientPayments,
  listExpenses,
  listPayouts,
  listRevenueTransfers,
  listShiftsWithCashDifference,
  listSupplierPayments,
} from './ledgerQueries';

/** Returns the entries that sum to the `cash_flow` of `date`, newest first. */
export async function listCashFlowEntries(
  context: EmployeeContext,
  date: LocalDate,
): Promise<CashFlowEntry[]> {
  const range = { start_date: date, end_date: date };
  const canViewPay = context.permissions.has('payroll.manage');

  const clientPayments = await listClientPayments(context, range);
  const transfers = await listRevenueTransfers(context, range);
  const expenses = await listExpenses(context, range);
  const supplierPayments = await listSupplierPayments(context, range);
  const payouts = await listPayouts(context, range);
  const shifts = await listShiftsWithCashDifference(context, range);

  const entries = [
    ...clientPayments.map((payment): CashFlowEntry => ({ ...payment, source: 'order' })),
    ...transfers.map((transfer): CashFlowEntry => ({ ...transfer, source: 'bank_transfer' })),
    ...expenses.map((expense): CashFlowEntry => ({
      ...expense,
      source: 'expense',
      expense_id: expense.reversed_expense_id ?? expense.id,
      amount: -expense.amount,
    })),
    ...supplierPayments.map((payment): CashFlowEntry => ({
      ...payment,
      source: 'supplier',
      amount: -payment.amount,
      created_at: payment.at,
    })),
    ...payouts.map((payout): CashFlowEntry => ({
      ...payout,
      source: 'payout',
      recipient: canViewPay ? { id: payout.employee_id, name: payout.employee_name } : undefined,
      amount: -payout.amount,
    })),
    ...shifts.map((shift): CashFlowEntry => ({
      id: shift.id,
      source: 'shift',
      shift_number: shift.number,
      amount: shift.cash_difference ?? 0,
      created_at: shift.closed_at ?? shift.opened_at,
    })),
  ];
  return sortBy(entries, ['created_at']).reverse();
}
