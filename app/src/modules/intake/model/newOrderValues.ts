import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { getDiscountPercent, type Discounts } from '@domkrat/core/orders/discounts';
import { newLineSchema, orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import { omit, pick } from 'es-toolkit';
import { z } from 'zod';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import type { NewOrder } from '../../orders/services/orderOperations';

export const newOrderSchema = orderFieldsSchema.omit({ notes: true, visible_damage: true }).extend({
  mechanic_id: idSchema.nullable(),
  photo_ids: z.array(idSchema),
  lines: z.array(newLineSchema.safeExtend({ id: idSchema })),
  is_estimate: z.boolean(),
});
export type NewOrderValues = z.output<typeof newOrderSchema>;

export const BLANK_ORDER_VALUES: NewOrderValues = {
  complaint: '',
  mileage: null,
  promised_at: null,
  damage_marks: [],
  mechanic_id: null,
  photo_ids: [],
  lines: [],
  is_estimate: false,
};

export function getEnteredValues(order: NewOrder): NewOrderValues {
  const values = {
    ...BLANK_ORDER_VALUES,
    ...order,
    mechanic_id: order.mechanic_id ?? null,
    is_estimate: order.status === 'draft',
  };
  return pick(values, newOrderSchema.keyof().options);
}

/** A line without a percentage of its own follows the discount of whichever client is selected. */
export function omitOrderDiscount(line: IdentifiedLine, discounts: Discounts): IdentifiedLine {
  return line.discount_pct === getDiscountPercent(discounts, line.kind)
    ? omit(line, ['discount_pct'])
    : line;
}
