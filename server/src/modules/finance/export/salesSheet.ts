import { convertToRoubles } from '@domkrat/core/common/money';
import { listRangeDates, type DateRange } from '@domkrat/core/finance/dateRanges';
import type { VatRate } from '@domkrat/core/organisations/schemas';
import { calculateIncludedVat, formatVatRate } from '@domkrat/core/organisations/taxes';
import { and, between, desc, sql } from 'drizzle-orm';
import { chunk, pick } from 'es-toolkit';
import type { EmployeeContext } from '../../../context';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { workOrders } from '../../../database/schema/orders';
import { saleEntries } from '../../../database/schema/payments';
import { processInBatches } from '../../../spreadsheets/processInBatches';
import type { WorkbookSheet, WorkbookValue } from '../../../spreadsheets/writeWorkbook';
import { DATE_COLUMN, defineMoneyColumn, TAX_ID_COLUMN } from './outflowSheet';

// Mapping the result of a whole year would block the event loop.
const QUERY_DAY_COUNT = 7;
// More rows could exceed the memory limit of the workbook writer, which would fail every sheet.
const MAX_ROW_COUNT = 50_000;
const OVERSIZED_SHEET: WorkbookSheet = {
  name: 'Продажи',
  columns: [{ title: 'Продажи не выгружены', width: 72 }],
  rows: [['За этот период больше 50 000 строк продаж. Выгрузите его по месяцам']],
};

function getOperationLabel(qty: number): string {
  if (qty === 0) return 'Уточнение себестоимости';
  return qty > 0 ? 'Продажа' : 'Возврат';
}

/** A row for each sold or returned line, at the VAT rate of its handover. The cost needs `cost.view`. */
export async function buildSalesSheet(
  context: EmployeeContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const rowCount = await context.database.$count(
    saleEntries,
    and(
      matchTenant(context, saleEntries),
      between(saleEntries.date, range.start_date, range.end_date),
    ),
  );
  if (rowCount > MAX_ROW_COUNT) {
    return OVERSIZED_SHEET;
  }

  const canViewCost = context.permissions.has('cost.view');
  const rows: WorkbookValue[][] = [];

  for (const dates of chunk(listRangeDates(range), QUERY_DAY_COUNT)) {
    const entries = await context.database
      .select({
        ...pick(saleEntries, ['date', 'kind', 'name', 'qty', 'amount', 'cost'] as const),
        order_number: workOrders.number,
        vat_rate: sql<VatRate | null>`${workOrders.handover_snapshot} #>> '{organisation,vat_rate}'`,
        client_name: clients.name,
        client_tax_id: clients.tax_id,
      })
      .from(saleEntries)
      .innerJoin(workOrders, matchReference(saleEntries, saleEntries.order_id, workOrders))
      .leftJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
      .where(and(matchTenant(context, saleEntries), matchAny(saleEntries.date, dates)))
      .orderBy(saleEntries.date, workOrders.number, desc(saleEntries.amount));

    await processInBatches(entries, (entry) => {
      const vatRate = entry.vat_rate ?? context.organisation.vat_rate;
      rows.push([
        entry.date,
        entry.order_number,
        entry.client_name ?? 'Без клиента',
        entry.client_tax_id,
        getOperationLabel(entry.qty),
        entry.kind === 'goods' ? 'Товар' : 'Работа',
        entry.name,
        entry.qty,
        convertToRoubles(entry.amount),
        formatVatRate(vatRate),
        convertToRoubles(calculateIncludedVat(entry.amount, vatRate)),
        ...(canViewCost ? [convertToRoubles(entry.cost)] : []),
      ]);
    });
  }

  return {
    name: 'Продажи',
    columns: [
      DATE_COLUMN,
      { title: 'Заказ' },
      { title: 'Клиент', width: 32 },
      TAX_ID_COLUMN,
      { title: 'Операция', width: 24 },
      { title: 'Вид', width: 10 },
      { title: 'Наименование', width: 44 },
      { title: 'Количество' },
      defineMoneyColumn('Сумма'),
      { title: 'Ставка НДС' },
      defineMoneyColumn('В том числе НДС'),
      ...(canViewCost ? [defineMoneyColumn('Себестоимость')] : []),
    ],
    rows,
  };
}
