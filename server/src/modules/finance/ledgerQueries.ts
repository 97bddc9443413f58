// The individual entries behind cash flow, oldest first, with the amounts as their ledgers store them.
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { and, between, eq, getTableColumns, gte, inArray, lt, ne } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { clients } from '../clients/tables';
import { employees } from '../employees/tables';
import { fiscalDocuments } from '../fiscal/tables';
import { workOrders } from '../orders/tables';
import { payments, type PaymentRow } from '../payments/tables';
import { payEntries, type PayEntryRow } from '../payroll/tables';
import { cashShifts, type CashShiftRow } from '../shifts/tables';
import { supplierEntries, suppliers, type SupplierEntryRow } from '../suppliers/tables';
import { getRangeInstants, matchDateRange } from './rangeConditions';
import { expenses, type ExpenseRow } from './tables';

export interface ClientPayment extends Pick<
  PaymentRow,
  'id' | 'order_id' | 'kind' | 'method' | 'amount' | 'created_at'
> {
  order_number: number;
  client_name: string;
  receipt_ref: string | null;
}

/** Includes refunds and method corrections. Credit is not money and is left out. */
export function listClientPayments(
  context: TenantContext,
  range: DateRange,
): Promise<ClientPayment[]> {
  const { id, order_id, kind, method, amount, created_at } = payments;

  return context.database
    .select({
      id,
      order_id,
      kind,
      method,
      amount,
      created_at,
      order_number: workOrders.number,
      client_name: clients.name,
      receipt_ref: fiscalDocuments.receipt_ref,
    })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, order_id, workOrders))
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .innerJoin(
      fiscalDocuments,
      matchReference(payments, payments.fiscal_document_id, fiscalDocuments),
    )
    .where(and(matchDateRange(context, payments, range), ne(method, 'instalment')))
    .orderBy(payments.sequence);
}

export function listExpenses(context: TenantContext, range: DateRange): Promise<ExpenseRow[]> {
  return context.database
    .select()
    .from(expenses)
    .where(matchDateRange(context, expenses, range))
    .orderBy(expenses.date, expenses.sequence);
}

export function listSupplierPayments(
  context: TenantContext,
  { start_date, end_date }: DateRange,
): Promise<(SupplierEntryRow & { supplier_name: string })[]> {
  return context.database
    .select({ ...getTableColumns(supplierEntries), supplier_name: suppliers.name })
    .from(supplierEntries)
    .innerJoin(suppliers, matchReference(supplierEntries, supplierEntries.supplier_id, suppliers))
    .where(
      and(
        matchTenant(context, supplierEntries),
        eq(supplierEntries.type, 'payment'),
        between(supplierEntries.local_date, start_date, end_date),
      ),
    )
    .orderBy(supplierEntries.sequence);
}

export function listPayouts(
  context: TenantContext,
  range: DateRange,
): Promise<(PayEntryRow & { employee_name: string })[]> {
  return context.database
    .select({ ...getTableColumns(payEntries), employee_name: employees.name })
    .from(payEntries)
    .innerJoin(employees, matchReference(payEntries, payEntries.employee_id, employees))
    .where(
      and(
        matchDateRange(context, payEntries, range),
        inArray(payEntries.type, ['advance', 'salary']),
      ),
    )
    .orderBy(payEntries.sequence);
}

export function listShiftsWithCashDifference(
  context: TenantContext,
  range: DateRange,
): Promise<CashShiftRow[]> {
  const { start, end } = getRangeInstants(context, range);

  return context.database
    .select()
    .from(cashShifts)
    .where(
      and(
        matchTenant(context, cashShifts),
        gte(cashShifts.closed_at, start),
        lt(cashShifts.closed_at, end),
        ne(cashShifts.cash_difference, 0),
      ),
    )
    .orderBy(cashShifts.number);
}
