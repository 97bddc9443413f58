// The individual entries behind cash flow, oldest first, with the amounts as their ledgers store them.
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { and, between, eq, getTableColumns, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference } from '../../database/conditions';
import { definePreparedQuery, type Database } from '../../database/connection';
import { clients } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import { expenses } from '../../database/schema/finance';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { payEntries } from '../../database/schema/payroll';
import { cashShifts } from '../../database/schema/shifts';
import { supplierEntries, suppliers } from '../../database/schema/suppliers';
import { getRangeInstants } from './rangeConditions';

const orgId = sql.placeholder('orgId');
const startDate = sql.placeholder('start_date');
const endDate = sql.placeholder('end_date');

/** Binds `orgId`, the range's `start_date` and `end_date`, and its instants `start` and `end`. */
function defineRangeQuery<Row>(
  prepareQuery: (database: Database) => { execute(values: Record<string, string>): Promise<Row[]> },
): (context: TenantContext, range: DateRange) => Promise<Row[]> {
  const prepareSelect = definePreparedQuery(prepareQuery);

  return (context, range) =>
    prepareSelect(context.database).execute({
      orgId: context.organisation.id,
      ...range,
      ...getRangeInstants(context, range),
    });
}

/** Includes refunds and method corrections. Credit is not money and is left out. */
export const listClientPayments = defineRangeQuery((database) =>
  database
    .select({
      ...pick(getTableColumns(payments), [
        'id',
        'order_id',
        'kind',
        'method',
        'amount',
        'created_at',
      ]),
      order_number: workOrders.number,
      client_name: clients.name,
      receipt_ref: fiscalDocuments.receipt_ref,
    })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, payments.order_id, workOrders))
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .innerJoin(
      fiscalDocuments,
      matchReference(payments, payments.fiscal_document_id, fiscalDocuments),
    )
    .where(
      and(
        eq(payments.org_id, orgId),
        between(payments.date, startDate, endDate),
        ne(payments.method, 'instalment'),
      ),
    )
    .orderBy(payments.sequence)
    .prepare('select_range_payments'),
);

export const listExpenses = defineRangeQuery((database) =>
  database
    .select()
    .from(expenses)
    .where(and(eq(expenses.org_id, orgId), between(expenses.date, startDate, endDate)))
    .orderBy(expenses.date, expenses.sequence)
    .prepare('select_range_expenses'),
);

export const listSupplierPayments = defineRangeQuery((database) =>
  database
    .select({ ...getTableColumns(supplierEntries), supplier_name: suppliers.name })
    .from(supplierEntries)
    .innerJoin(suppliers, matchReference(supplierEntries, supplierEntries.supplier_id, suppliers))
    .where(
      and(
        eq(supplierEntries.org_id, orgId),
        eq(supplierEntries.type, 'payment'),
        between(supplierEntries.local_date, startDate, endDate),
      ),
    )
    .orderBy(supplierEntries.sequence)
    .prepare('select_range_supplier_payments'),
);

export const listPayouts = defineRangeQuery((database) =>
  database
    .select({ ...getTableColumns(payEntries), employee_name: employees.name })
    .from(payEntries)
    .innerJoin(employees, matchReference(payEntries, payEntries.employee_id, employees))
    .where(
      and(
        eq(payEntries.org_id, orgId),
        between(payEntries.date, startDate, endDate),
        inArray(payEntries.type, ['advance', 'salary']),
      ),
    )
    .orderBy(payEntries.sequence)
    .prepare('select_range_payouts'),
);

export const listShiftsWithCashDifference = defineRangeQuery((database) =>
  database
    .select()
    .from(cashShifts)
    .where(
      and(
        eq(cashShifts.org_id, orgId),
        gte(cashShifts.closed_at, sql.placeholder('start')),
        lt(cashShifts.closed_at, sql.placeholder('end')),
        ne(cashShifts.cash_difference, 0),
      ),
    )
    .orderBy(cashShifts.number)
    .prepare('select_range_shifts'),
);
