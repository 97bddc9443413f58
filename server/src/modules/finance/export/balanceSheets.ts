// Balances at the time of the export, whatever its period. Each sheet's first title has that date.
import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { convertToRoubles } from '@domkrat/core/common/money';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import { and, gt, or, sql } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { matchAny, matchReference, matchTenant, sumValues } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { items } from '../../../database/schema/stock';
import { stockLots } from '../../../database/schema/stockLots';
import { mapInBatches } from '../../../spreadsheets/processInBatches';
import type { WorkbookColumn, WorkbookSheet } from '../../../spreadsheets/writeWorkbook';
import { sumDebtsByClient } from '../analytics/balances';
import { defineMoneyColumn, TAX_ID_COLUMN } from './outflowSheet';

function defineDatedColumn(context: TenantContext, title: string): WorkbookColumn {
  return { title: `${title} на ${formatNumericDate(getToday(context))}`, width: 44 };
}

export async function buildDebtorSheet(context: TenantContext): Promise<WorkbookSheet> {
  const debtsByClientId = await sumDebtsByClient(context);
  const rows = await context.database
    .select(pick(clients, ['id', 'name', 'tax_id', 'advance_balance'] as const))
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        or(
          matchAny(clients.id, compact([...debtsByClientId.keys()])),
          gt(clients.advance_balance, 0),
        ),
      ),
    )
    .orderBy(clients.name);

  return {
    name: 'Должники',
    columns: [
      defineDatedColumn(context, 'Клиенты'),
      TAX_ID_COLUMN,
      defineMoneyColumn('Долг'),
      defineMoneyColumn('Аванс'),
    ],
    rows: rows.map(({ id, name, tax_id, advance_balance }) => [
      name,
      tax_id,
      convertToRoubles(debtsByClientId.get(id) ?? 0),
      convertToRoubles(advance_balance),
    ]),
  };
}

export async function buildStockSheet(context: TenantContext): Promise<WorkbookSheet> {
  const rows = await context.database
    .select({
      ...pick(items, ['name', 'sku', 'unit'] as const),
      qty: sumValues(stockLots.remaining_qty),
      value: sumValues(stockLots.remaining_value),
    })
    .from(stockLots)
    .innerJoin(items, matchReference(stockLots, stockLots.item_id, items))
    .where(and(matchTenant(context, stockLots), sql`${stockLots.remaining_qty} > 0`))
    .groupBy(items.org_id, items.id)
    .orderBy(items.name);

  return {
    name: 'Склад',
    columns: [
      defineDatedColumn(context, 'Товары'),
      { title: 'Артикул', width: 18 },
      { title: 'Остаток' },
      { title: 'Единица' },
      defineMoneyColumn('Стоимость'),
    ],
    rows: await mapInBatches(rows, ({ name, sku, qty, unit, value }) => [
      name,
      sku,
      qty,
      UNIT_LABELS[unit],
      convertToRoubles(value),
    ]),
  };
}
