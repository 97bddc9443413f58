import { idSchema, percentSchema, positiveQtySchema } from '@domkrat/core/common/fieldSchemas';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { addMarkingCode } from '@domkrat/core/marking/lineMarking';
import type { Item } from '@domkrat/core/stock/schemas';
import { omit } from 'es-toolkit';
import { z } from 'zod';

const basketLineSchema = z.object({
  item_id: idSchema,
  qty: positiveQtySchema,
  marking_codes: z.array(z.string()),
  /** Replaces the client's standing discount. */
  discount_pct: percentSchema.optional(),
  marking_exemption_reason: z.string().optional(),
});
export type BasketLine = z.output<typeof basketLineSchema>;

/**
 * A stored format, and a subset of the request's body. It has one line for each item and no prices,
 * so a restored basket takes the current ones.
 */
export const basketSchema = z.object({
  client_id: idSchema.nullable(),
  lines: z.array(basketLineSchema),
});
export type Basket = z.output<typeof basketSchema>;

export const EMPTY_BASKET: Basket = { client_id: null, lines: [] };

/** As in an order, an exemption does not extend to a unit that is added later without a code. */
function applyChanges(line: BasketLine, changes: Partial<BasketLine>): BasketLine {
  const nextLine = { ...line, ...changes };
  const hasNewUncodedUnit =
    nextLine.qty > line.qty && nextLine.marking_codes.length === line.marking_codes.length;

  return hasNewUncodedUnit ? omit(nextLine, ['marking_exemption_reason']) : nextLine;
}

export function changeLine(
  basket: Basket,
  itemId: string,
  getChanges: (line: BasketLine) => Partial<BasketLine>,
): Basket {
  const lines = basket.lines.map((line) =>
    line.item_id === itemId ? applyChanges(line, getChanges(line)) : line,
  );
  return { ...basket, lines };
}

export function removeLine(basket: Basket, itemId: string): Basket {
  return { ...basket, lines: basket.lines.filter((line) => line.item_id !== itemId) };
}

export function appendLine(basket: Basket, line: BasketLine): Basket {
  return { ...basket, lines: [...removeLine(basket, line.item_id).lines, line] };
}

/** Adds one unit. A marking code first goes to a unit that is in the basket without one. */
export function addUnit(basket: Basket, { id, unit }: Item, markingCode: string | null): Basket {
  if (!basket.lines.some((line) => line.item_id === id)) {
    return appendLine(basket, {
      item_id: id,
      qty: 1,
      marking_codes: markingCode ? [markingCode] : [],
    });
  }

  return changeLine(basket, id, (line) =>
    markingCode
      ? addMarkingCode({ ...line, unit }, markingCode)
      : { qty: sumQuantities([line.qty, 1]) },
  );
}
