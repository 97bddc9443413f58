import { randomUUID } from 'node:crypto';
import { multiplyAmount, prorateAmount } from '@domkrat/core/common/money';
import { sumQuantities } from '@domkrat/core/common/quantity';
import {
  supplyTotalSchema,
  type SupplierEntryLine,
  type SupplierReturnInput,
} from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { TenantContext, WriteContext } from '../../context';
import { matchRows, matchTenant } from '../../database/conditions';
import { items } from '../../database/schema/stock';
import { supplierEntries, type SupplierEntryRow } from '../../database/schema/suppliers';
import { NotFoundError } from '../../errors';
import { parseValue } from '../../http/requestInput';
import { effectiveEntryCondition } from './queries';
import { recordSupplierEntry } from './recordSupplierEntries';

type ReturnLine = SupplierReturnInput['lines'][number];

export function matchEffectiveEntries(context: TenantContext, supplierId: string): SQL | undefined {
  return and(
    matchTenant(context, supplierEntries),
    eq(supplierEntries.supplier_id, supplierId),
    effectiveEntryCondition,
  );
}

/** Returns the receipts that hold `receivedLineIds` and the returns that name them, oldest first. */
export function listRelatedEntries(
  context: TenantContext,
  supplierId: string,
  receivedLineIds: readonly string[],
): Promise<SupplierEntryRow[]> {
  const patterns = receivedLineIds
    .flatMap((id) => [[{ id }], [{ goods_receipt_line_id: id }]])
    .map((pattern) => JSON.stringify(pattern));

  return context.database
    .select()
    .from(supplierEntries)
    .where(
      and(
        matchEffectiveEntries(context, supplierId),
        sql`${supplierEntries.lines} @> any(${sql.param(patterns)}::jsonb[])`,
      ),
    )
    .orderBy(supplierEntries.sequence);
}

/** Rounds cumulatively, so returning a whole received line in parts gives exactly its total. */
export function priceReturnLine(
  { item_id, qty, price = 0, goods_receipt_line_id }: ReturnLine,
  relatedLines: readonly SupplierEntryLine[],
): Pick<SupplierEntryLine, 'price' | 'total'> {
  if (!goods_receipt_line_id) {
    return { price, total: multiplyAmount(price, qty) };
  }

  const received = relatedLines.find(({ id }) => id === goods_receipt_line_id);
  if (received?.item_id !== item_id) {
    throw new NotFoundError(`Goods receipt line of item ${item_id}`, goods_receipt_line_id);
  }

  const earlierQty = sumQuantities(
    relatedLines
      .filter((line) => line.goods_receipt_line_id === received.id)
      .map((line) => line.qty),
  );
  const total =
    prorateAmount(received.total, sumQuantities([earlierQty, qty]), received.qty) -
    prorateAmount(received.total, earlierQty, received.qty);
  return { price: received.price, total };
}

async function warnAboutUndeliveredItems(
  context: WriteContext,
  input: SupplierReturnInput,
): Promise<void> {
  const itemIds = input.lines.map((line) => line.item_id);
  const deliveries = context.database
    .select({ id: supplierEntries.id })
    .from(supplierEntries)
    .where(
      and(
        matchEffectiveEntries(context, input.supplier_id),
        eq(supplierEntries.type, 'goods_receipt'),
        sql`${supplierEntries.lines} @> jsonb_build_array(jsonb_build_object('item_id', ${items.id}))`,
      ),
    );

  const undeliveredItems = await context.database
    .select({ item_id: items.id, name: items.name })
    .from(items)
    .where(and(matchRows(context, items, itemIds), notExists(deliveries)));
  for (const details of undeliveredItems) {
    context.warnings.push({ code: 'item_not_delivered', details });
  }
}

/** A line that names a received line takes its price and its lot. Any other has its own `price`. */
export async function returnGoods(
  context: WriteContext,
  input: SupplierReturnInput,
): Promise<string> {
  const receivedLineIds = compact(input.lines.map((line) => line.goods_receipt_line_id));
  const relatedEntries = await listRelatedEntries(context, input.supplier_id, receivedLineIds);
  const relatedLines = relatedEntries.flatMap((entry) => entry.lines);

  const lines: SupplierEntryLine[] = [];
  for (const line of input.lines) {
    lines.push({
      ...line,
      ...priceReturnLine(line, [...relatedLines, ...lines]),
      id: randomUUID(),
    });
  }
  const amount = parseValue(supplyTotalSchema, calculateSupplyTotal(lines), 'lines');

  await warnAboutUndeliveredItems(context, input);
  return recordSupplierEntry(context, { ...input, type: 'return', lines, amount });
}
