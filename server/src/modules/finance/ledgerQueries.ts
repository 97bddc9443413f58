// The individual entries behind cash flow, oldest first, with the amounts as their ledgers store them.
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { isMoneyMethod } from '@domkrat/core/payments/methods';
import { PAYMENT_METHODS } from '@domkrat/core/payments/schemas';
import { PAYOUT_TYPES } from '@domkrat/core/payroll/payEntries';
import { and, between, getTableColumns, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { bankTransfers, type BankTransferRow } from '../../database/schema/bankTransfers';
import { clients } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import { expenses, type ExpenseRow } from '../../database/schema/finance';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { payEntries, type PayEntryRow } from '../../database/schema/payroll';
import { cashShifts, type CashShiftRow } from '../../database/schema/shifts';
import { supplierEntries, suppliers, type SupplierEntryRow } from '../../database/schema/suppliers';
import { getRangeInstants, matchDateRange } from './rangeConditions';

const MONEY_METHODS = PAYMENT_METHODS.filter(isMoneyMethod);

const CLIENT_PAYMENT_COLUMN_NAMES = [
  'id',
  'order_id',
  'kind',
  'method',
  'amount',
  'created_at',
] as const;

interface ClientPayment extends Pick<PaymentRow, (typeof CLIENT_PAYMENT_COLUMN_NAMES)[number]> {
  order_number: number;
  client_name: string;
  receipt_ref: string | null;
}

/** Money at the till, with refunds and corrections. An allocation has no receipt and is left out. */
export function listClientPayments(
  context: TenantContext,
  range: DateRange,
): Promise<ClientPayment[]> {
  return context.database
    .select({
      ...pick(payments, CLIENT_PAYMENT_COLUMN_NAMES),
      order_number: workOrders.number,
      client_name: sql<string>`coalesce(${clients.name}, 'Без клиента')`,
      receipt_ref: fiscalDocuments.receipt_ref,
    })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, payments.order_id, workOrders))
    .leftJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .innerJoin(
      fiscalDocuments,
      matchReference(payments, payments.fiscal_document_id, fiscalDocuments),
    )
    .where(and(matchDateRange(context, payments, range), inArray(payments.method, MONEY_METHODS)))
    .orderBy(payments.sequence);
}

/** Received transfers, repayments and the reversals of both. An opening advance is not revenue. */
export function listRevenueTransfers(
  context: TenantContext,
  range: DateRange,
): Promise<(BankTransferRow & { client_name: string; client_tax_id: string })[]> {
  return context.database
    .select({
      ...getTableColumns(bankTransfers),
      client_name: clients.name,
      client_tax_id: clients.tax_id,
    })
    .from(bankTransfers)
    .innerJoin(clients, matchReference(bankTransfers, bankTransfers.client_id, clients))
    .where(and(matchDateRange(context, bankTransfers, range), ne(bankTransfers.kind, 'opening')))
    .orderBy(bankTransfers.date, bankTransfers.sequence);
}

export function listExpenses(context: TenantContext, range: DateRange): Promise<ExpenseRow[]> {
  return context.database
    .select()
    .from(expenses)
    .where(matchDateRange(context, expenses, range))
    .orderBy(expenses.date, expenses.sequence);
}

type NamedSupplierEntry = Omit<SupplierEntryRow, 'lines'> & {
  supplier_name: string;
  supplier_tax_id: string;
};

function listSupplierEntries(
  context: TenantContext,
  range: DateRange,
  types: SupplierEntryRow['type'][],
): Promise<NamedSupplierEntry[]> {
  return context.database
    .select({
      ...omit(getTableColumns(supplierEntries), ['lines']),
      supplier_name: suppliers.name,
      supplier_tax_id: suppliers.tax_id,
    })
    .from(supplierEntries)
    .innerJoin(suppliers, matchReference(supplierEntries, supplierEntries.supplier_id, suppliers))
    .where(
      and(
        matchTenant(context, supplierEntries),
        inArray(supplierEntries.type, types),
        between(supplierEntries.local_date, range.start_date, range.end_date),
      ),
    )
    .orderBy(supplierEntries.sequence);
}

export function listSupplierPayments(
  context: TenantContext,
  range: DateRange,
): Promise<NamedSupplierEntry[]> {
  return listSupplierEntries(context, range, ['payment']);
}

/** Goods receipts, returns and the reversals of both. */
export function listDeliveries(
  context: TenantContext,
  range: DateRange,
): Promise<NamedSupplierEntry[]> {
  return listSupplierEntries(context, range, ['goods_receipt', 'return']);
}

export function listPayouts(
  context: TenantContext,
  range: DateRange,
): Promise<(PayEntryRow & { employee_name: string })[]> {
  return context.database
    .select({ ...getTableColumns(payEntries), employee_name: employees.name })
    .from(payEntries)
    .innerJoin(employees, matchReference(payEntries, payEntries.employee_id, employees))
    .where(and(matchDateRange(context, payEntries, range), inArray(payEntries.type, PAYOUT_TYPES)))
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
