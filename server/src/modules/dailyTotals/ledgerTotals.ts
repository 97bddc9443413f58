// What each ledger adds to the daily totals, as docs/rules/finance.md defines it. The ledger's writer
// calls its function with the rows that it has inserted.
import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import { sumMoney } from '@domkrat/core/payments/tenders';
import {
  calculateEarnings,
  calculatePayouts,
  sumPayByType,
} from '@domkrat/core/payroll/payBalance';
import { calculateMovementLoss } from '@domkrat/core/stock/lots/valueChanges';
import type { BankTransferRow } from '../../database/schema/bankTransfers';
import type { ExpenseRow } from '../../database/schema/finance';
import type { PaymentRow, saleEntries } from '../../database/schema/payments';
import type { LineReassignmentRow, PayEntryRow } from '../../database/schema/payroll';
import type { StockMovementRow } from '../../database/schema/stock';
import type { SupplierEntryRow } from '../../database/schema/suppliers';
import type { TotalsContext } from '../../database/storedTotals';
import { addToFinanceDailyTotals } from './financeDailyTotals';
import { addToSaleDailyTotals } from './saleDailyTotals';

type SaleAmount = Pick<
  typeof saleEntries.$inferSelect,
  'date' | 'kind' | 'mechanic_id' | 'mechanic_shares' | 'qty' | 'amount' | 'cost'
>;

/** An allocation is not revenue, because its transfer is. */
export function addPaymentsToDailyTotals(
  context: TotalsContext,
  payments: readonly Pick<PaymentRow, 'date' | 'method' | 'amount' | 'bank_transfer_id'>[],
): Promise<void> {
  const changes = payments
    .filter(({ bank_transfer_id }) => !bank_transfer_id)
    .map((payment) => ({ date: payment.date, revenue: sumMoney([payment]) }));

  return addToFinanceDailyTotals(context, changes);
}

export function addBankTransfersToDailyTotals(
  context: TotalsContext,
  transfers: readonly Pick<BankTransferRow, 'date' | 'kind' | 'amount'>[],
): Promise<void> {
  const changes = transfers
    .filter(({ kind }) => kind !== 'opening')
    .map(({ date, amount }) => ({ date, revenue: amount }));

  return addToFinanceDailyTotals(context, changes);
}

export function addDebtWriteOffToDailyTotals(
  context: TotalsContext,
  { date, amount }: { date: LocalDate; amount: number },
): Promise<void> {
  return addToFinanceDailyTotals(context, [{ date, bad_debts: amount }]);
}

export async function addSaleEntriesToDailyTotals(
  context: TotalsContext,
  entries: readonly SaleAmount[],
): Promise<void> {
  const changes = entries.map(({ date, amount, cost }) => ({
    date,
    sales: Math.max(amount, 0),
    returns: Math.max(-amount, 0),
    cost_of_goods: cost,
  }));

  await addToFinanceDailyTotals(context, changes);
  await addToSaleDailyTotals(
    context,
    entries.map((entry) => ({ ...entry, line_count: entry.qty > 0 ? 1 : 0 })),
  );
}

export function addReassignmentsToDailyTotals(
  context: TotalsContext,
  reassignments: readonly Omit<LineReassignmentRow, 'org_id' | 'id'>[],
): Promise<void> {
  const changes = reassignments.flatMap(({ date, kind, amount, ...shares }) => [
    { date, kind, mechanic_shares: shares.previous_shares, amount: -amount, line_count: -1 },
    { date, kind, mechanic_shares: shares.mechanic_shares, amount, line_count: 1 },
  ]);

  return addToSaleDailyTotals(context, changes);
}

export function addStockMovementsToDailyTotals(
  context: TotalsContext,
  movements: readonly Pick<StockMovementRow, 'at' | 'source' | 'value'>[],
): Promise<void> {
  const changes = movements
    .filter((movement) => calculateMovementLoss(movement) !== 0)
    .map((movement) => ({
      date: getLocalDate(movement.at, context.organisation.time_zone),
      stock_losses: calculateMovementLoss(movement),
    }));

  return addToFinanceDailyTotals(context, changes);
}

export function addCostCorrectionsToDailyTotals(
  context: TotalsContext,
  corrections: readonly { date: LocalDate; stock_losses: number; cost_of_goods: number }[],
): Promise<void> {
  return addToFinanceDailyTotals(context, corrections);
}

export function addPayEntriesToDailyTotals(
  context: TotalsContext,
  entries: readonly Pick<PayEntryRow, 'date' | 'period' | 'type' | 'amount'>[],
): Promise<void> {
  const changes = entries.map((entry) => {
    const totals = sumPayByType([entry]);
    return { date: entry.date, pay: calculateEarnings(totals), payouts: calculatePayouts(totals) };
  });

  return addToFinanceDailyTotals(context, changes);
}

export function addSupplierEntriesToDailyTotals(
  context: TotalsContext,
  entries: readonly Pick<SupplierEntryRow, 'local_date' | 'type' | 'amount'>[],
): Promise<void> {
  const changes = entries
    .filter(({ type }) => type === 'payment')
    .map(({ local_date, amount }) => ({ date: local_date, supplier_payments: amount }));

  return addToFinanceDailyTotals(context, changes);
}

export function addExpensesToDailyTotals(
  context: TotalsContext,
  expenses: readonly Pick<ExpenseRow, 'date' | 'amount'>[],
): Promise<void> {
  const changes = expenses.map(({ date, amount }) => ({ date, expenses: amount }));

  return addToFinanceDailyTotals(context, changes);
}

/** `date` is the local date on which the shift was closed. */
export function addCashDifferenceToDailyTotals(
  context: TotalsContext,
  date: LocalDate,
  cashDifference: number,
): Promise<void> {
  return addToFinanceDailyTotals(context, [{ date, cash_difference: cashDifference }]);
}
