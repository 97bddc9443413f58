import { listGtinBarcodes } from '@domkrat/core/marking/gtin';
import {
  canHaveMarkingCodes,
  countExcessCodes,
  isMeasuredUnit,
  isOtherProduct,
  MEASURED_UNITS,
} from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial, parseMarkingCode } from '@domkrat/core/marking/markingCode';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { and, eq, ne, not, notInArray, or, sql } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { orderLines, workOrders } from '../../../database/schema/orders';
import { items, type ItemRow } from '../../../database/schema/stock';
import { ConflictError, ValidationError } from '../../../errors';

/** A line, or an item whose container is being opened. */
type CodeHolder = Pick<OrderLine, 'id' | 'unit'> & { order_id?: string };

export function createRepeatedCodeError(code: string): ConflictError {
  return new ConflictError(
    'marking_code_repeated',
    `The order already has the marking code with serial ${getMarkingSerial(code)}`,
  );
}

export function assertMarkingApplicable(line: OrderLine): void {
  if (!canHaveMarkingCodes(line)) {
    throw new ValidationError(
      'marking_not_applicable',
      `Line ${line.id} is a service or a client's part`,
    );
  }
}

export function assertNoExcessCodes(line: OrderLine): void {
  if (countExcessCodes(line) > 0) {
    throw new ValidationError(
      'marking_codes_exceed_qty',
      `Line ${line.id} has ${line.marking_codes.length} marking codes for qty ${line.qty}`,
      { line_id: line.id, name: line.name },
    );
  }
}

async function assertCodeOfItem(
  context: TenantContext,
  item: ItemRow,
  { code, gtin }: { code: string; gtin: string },
): Promise<void> {
  const barcodes = listGtinBarcodes(gtin);
  const [otherItem] = await context.database
    .select({ item_id: items.id, name: items.name })
    .from(items)
    .where(
      and(
        matchTenant(context, items),
        ne(items.id, item.id),
        not(items.archived),
        or(
          eq(items.open_container_code, code),
          barcodes.includes(item.barcode)
            ? undefined
            : and(sql`${items.barcode} <> ''`, matchAny(items.barcode, barcodes)),
        ),
      ),
    )
    .limit(1);

  if (otherItem || isOtherProduct(item, gtin)) {
    throw new ValidationError(
      'marking_code_item_mismatch',
      `The marking code with GTIN ${gtin} does not belong to item ${item.id}`,
      otherItem,
    );
  }
}

/**
 * A code is on one line at most, until its unit is refunded or its order is cancelled. Only lines
 * that are measured from one container share a code.
 */
export async function assertCodeAvailable(
  context: TenantContext,
  holder: CodeHolder,
  code: string,
): Promise<void> {
  const [use] = await context.database
    .select({ order_id: workOrders.id, order_number: workOrders.number, status: workOrders.status })
    .from(orderLines)
    .innerJoin(workOrders, matchReference(orderLines, orderLines.order_id, workOrders))
    .where(
      and(
        matchTenant(context, orderLines),
        sql`${orderLines.marking_codes} <> '[]' and ${orderLines.marking_codes} ? ${code}`,
        sql`not ${orderLines.returned_marking_codes} ? ${code}`,
        ne(orderLines.id, holder.id),
        ne(workOrders.status, 'cancelled'),
        isMeasuredUnit(holder.unit) ? notInArray(orderLines.unit, [...MEASURED_UNITS]) : undefined,
      ),
    )
    .limit(1);

  if (!use) {
    return;
  }
  if (use.order_id === holder.order_id) {
    throw createRepeatedCodeError(code);
  }
  throw new ConflictError(
    use.status === 'closed' ? 'marking_code_sold' : 'marking_code_in_use',
    `The marking code with serial ${getMarkingSerial(code)} is in order ${use.order_id}`,
    { order_id: use.order_id, order_number: use.order_number },
  );
}

/** Refuses a malformed code, the code of another item and a code that is in use. */
export async function assertCodeAcceptable(
  context: TenantContext,
  holder: CodeHolder,
  item: ItemRow | undefined,
  code: string,
): Promise<void> {
  const parsedCode = parseMarkingCode(code);
  if (!parsedCode) {
    throw new ValidationError(
      'marking_code_malformed',
      'The marking code is not a GS1 DataMatrix with a GTIN, a serial and a signature',
    );
  }

  if (item) {
    await assertCodeOfItem(context, item, parsedCode);
  }
  await assertCodeAvailable(context, holder, code);
}
