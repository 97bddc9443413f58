import { divideAmount } from '@domkrat/core/common/money';
import { estimateLineCost } from '@domkrat/core/orders/lineCosts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import isMatch from 'es-toolkit/compat/isMatch';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchReference, matchRows, sumValues } from '../../database/conditions';
import {
  orderLines,
  workOrders,
  type OrderLineRow,
  type WorkOrderRow,
} from '../../database/schema/orders';
import { items, type ItemRow } from '../../database/schema/stock';
import {
  allocatedLotCondition,
  stockAllocations,
  stockLots,
} from '../../database/schema/stockLots';
import { saveManyLineChanges } from './lineWrites';
import { recordSaleEntries, SOLD_LINE_FIELDS } from './recordSaleEntries';

const COST_FIELDS = [
  'cost',
  'total_cost',
  'is_cost_unknown',
  'shortfall_qty',
  'received_qty',
] as const;

const LINE_COLUMNS = pick(orderLines, [
  ...COST_FIELDS,
  ...SOLD_LINE_FIELDS,
  'qty',
  'is_client_part',
  'expected_cost',
]);

type LineCostFields = Pick<OrderLineRow, (typeof COST_FIELDS)[number]>;
type StoredLine = Pick<OrderLineRow, keyof typeof LINE_COLUMNS>;

interface LineCostSources {
  line: StoredLine;
  order: Pick<WorkOrderRow, 'status' | 'client_id'>;
  item: Pick<ItemRow, 'cost' | 'is_cost_unknown'> | null;
  allocated: Record<'qty' | 'value' | 'unknown_qty' | 'shortfall_qty' | 'received_qty', number>;
}

export interface LineCostChange {
  before: StoredLine;
  after: StoredLine;
}

function listCostSources(
  context: TenantContext,
  lineIds: readonly string[],
): Promise<LineCostSources[]> {
  const { qty, value, origin_id, lot_number, is_cost_unknown, at } = stockAllocations;
  const isReceived = sql`${stockLots.order_line_id} = ${origin_id}
    or (${stockLots.source} = 'goods_receipt' and ${stockLots.at} > ${at})`;

  const allocated = context.database
    .select({
      qty: sumValues(qty).as('allocated_qty'),
      value: sumValues(value).as('allocated_value'),
      unknown_qty: sumValues(qty, sql`${is_cost_unknown}`).as('allocated_unknown_qty'),
      shortfall_qty: sumValues(qty, isNull(lot_number)).as('allocated_shortfall_qty'),
      received_qty: sumValues(qty, isReceived).as('allocated_received_qty'),
    })
    .from(stockAllocations)
    .leftJoin(stockLots, allocatedLotCondition)
    .where(
      and(
        matchReference(stockAllocations, origin_id, orderLines),
        eq(stockAllocations.source, 'order'),
      ),
    )
    .as('allocated');

  return context.database
    .select({
      line: LINE_COLUMNS,
      order: { status: workOrders.status, client_id: workOrders.client_id },
      item: { cost: items.cost, is_cost_unknown: items.is_cost_unknown },
      allocated: {
        qty: allocated.qty,
        value: allocated.value,
        unknown_qty: allocated.unknown_qty,
        shortfall_qty: allocated.shortfall_qty,
        received_qty: allocated.received_qty,
      },
    })
    .from(orderLines)
    .innerJoin(workOrders, matchReference(orderLines, orderLines.order_id, workOrders))
    .leftJoin(items, matchReference(orderLines, orderLines.item_id, items))
    .crossJoinLateral(allocated)
    .where(matchRows(context, orderLines, lineIds));
}

function calculateLineCost({ line, order, item, allocated }: LineCostSources): LineCostFields {
  if (!item || order.status === 'draft') {
    return { ...estimateLineCost(line, item), shortfall_qty: 0, received_qty: 0 };
  }

  return {
    cost: allocated.qty > 0 ? divideAmount(allocated.value, allocated.qty) : line.cost,
    total_cost: allocated.value,
    is_cost_unknown: allocated.unknown_qty > 0,
    shortfall_qty: allocated.shortfall_qty,
    received_qty: allocated.received_qty,
  };
}

/**
 * Recalculates the cost fields of the lines and returns those that changed. A change after the
 * handover is a sale entry dated today, apart from `restockedCosts`, which a refund's entry holds.
 */
export async function refreshLineCosts(
  context: TenantWriteContext,
  lineIds: readonly string[],
  restockedCosts: ReadonlyMap<string, number> = new Map(),
): Promise<LineCostChange[]> {
  if (lineIds.length === 0) {
    return [];
  }

  const changedLines = (await listCostSources(context, lineIds))
    .map((sources) => ({ ...sources, fields: calculateLineCost(sources) }))
    .filter(({ line, fields }) => !isMatch(line, fields));

  const corrections = changedLines.flatMap(({ line, order, fields }) => {
    const cost = fields.total_cost - line.total_cost + (restockedCosts.get(line.id) ?? 0);
    return order.status === 'closed' && cost !== 0
      ? { line, client_id: order.client_id, qty: 0, amount: 0, cost }
      : [];
  });

  await saveManyLineChanges(
    context,
    Object.fromEntries(changedLines.map(({ line, fields }) => [line.id, fields])),
  );
  await recordSaleEntries(context, corrections);
  return changedLines.map(({ line, fields }) => ({ before: line, after: { ...line, ...fields } }));
}
