import { z } from 'zod';
import { editTimeShape, pageQuerySchema, patchShape } from '../api/envelope';
import { mileageSchema } from '../clients/schemas';
import {
  amountSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  percentSchema,
  positiveQtySchema,
  shortTextSchema,
  unitSchema,
} from '../common/fieldSchemas';
import { exemptionReasonSchema, markingCodesSchema } from '../marking/schemas';
import { BODY_PARTS, DAMAGE_KINDS, damageMarkSchema } from './damageMarks';
import { mechanicSharesSchema } from './mechanicShares';
import { LINE_KINDS, ORDER_STATUSES } from './schemas';

export const MAX_LINE_COUNT = 200;
export const MAX_SEARCH_ID_COUNT = 80;

export const lineFieldsSchema = z.object({
  name: nameSchema,
  unit: unitSchema,
  qty: positiveQtySchema,
  price: amountSchema,
  discount_pct: percentSchema,
  /** Replaces the shares, unless `mechanic_shares` is also given. */
  mechanic_id: idSchema.nullable(),
  mechanic_shares: mechanicSharesSchema,
});

/** Setting it needs `cost.view`. */
const expectedCostSchema = amountSchema.nullish();

/** `lineFieldsSchema` omits the cost, because the audit log stores the values of its fields. */
export const editableLineSchema = lineFieldsSchema.extend({ expected_cost: expectedCostSchema });
export type LineFields = z.output<typeof editableLineSchema>;

export const newLineSchema = lineFieldsSchema
  .partial({ unit: true, discount_pct: true, mechanic_id: true, mechanic_shares: true })
  .extend({
    id: idSchema.optional(),
    kind: z.enum(LINE_KINDS),
    item_id: idSchema.nullish(),
    service_id: idSchema.nullish(),
    is_client_part: z.boolean().optional(),
    expected_cost: expectedCostSchema,
    marking_codes: markingCodesSchema.optional(),
    /** Allows the sale of the units that have no code. Needs `orders.manage`. */
    marking_exemption_reason: exemptionReasonSchema.optional(),
  })
  .refine((line) => line.kind === 'goods' || (!line.item_id && !line.is_client_part), {
    path: ['kind'],
    error: 'Запчасть нельзя добавить как работу',
  })
  .refine((line) => line.kind === 'service' || !line.service_id, {
    path: ['kind'],
    error: 'Работу нельзя добавить как запчасть',
  })
  .refine((line) => !line.is_client_part || (!line.item_id && line.price === 0), {
    path: ['is_client_part'],
    error: 'Запчасть клиента не имеет цены и не списывается со склада',
  });
export type NewLine = z.output<typeof newLineSchema>;

export const addLineSchema = newLineSchema.safeExtend(editTimeShape);

export const addLinesSchema = z.object({ lines: z.array(newLineSchema).min(1), ...editTimeShape });
export type AddLinesInput = z.output<typeof addLinesSchema>;

export const updateLineSchema = z.object({
  changed_fields: editableLineSchema.partial().strict(),
  ...patchShape,
});
export type UpdateLineInput = z.output<typeof updateLineSchema>;

export const updateAllLinesSchema = z.object({
  changed_fields: lineFieldsSchema
    .pick({ discount_pct: true, mechanic_id: true })
    .partial()
    .strict(),
  ...patchShape,
});
export type UpdateAllLinesInput = z.output<typeof updateAllLinesSchema>;

export const assignMechanicSchema = z.object({
  mechanic_id: idSchema,
  line_ids: z.array(idSchema).min(1).max(MAX_LINE_COUNT),
});
export type AssignMechanicInput = z.output<typeof assignMechanicSchema>;

export const incrementLineSchema = z.object({ qty: positiveQtySchema, ...editTimeShape });
export type IncrementLineInput = z.output<typeof incrementLineSchema>;

export const lineCostSchema = z.object({ cost: amountSchema });

export const deletionSchema = z.object(editTimeShape);
export type DeletionInput = z.output<typeof deletionSchema>;

export const orderFieldsSchema = z.object({
  notes: notesSchema,
  complaint: notesSchema,
  visible_damage: notesSchema,
  damage_marks: z.array(damageMarkSchema).max(BODY_PARTS.length * DAMAGE_KINDS.length),
  mileage: mileageSchema.nullable(),
  promised_at: instantSchema.nullable(),
});

export const createOrderSchema = orderFieldsSchema.partial().extend({
  id: idSchema.optional(),
  client_id: idSchema,
  vehicle_id: idSchema.nullish(),
  status: z.enum(['draft', 'open']).optional(),
  mechanic_id: idSchema.nullish(),
  /** Makes it a warranty order. */
  original_order_id: idSchema.nullish(),
  is_mechanic_fault: z.boolean().optional(),
  photo_ids: z.array(idSchema).optional(),
  lines: z.array(newLineSchema).optional(),
  ...editTimeShape,
});
export type CreateOrderInput = z.output<typeof createOrderSchema>;

export const updateOrderSchema = z.object({
  changed_fields: orderFieldsSchema
    .extend({
      column_id: idSchema,
      client_id: idSchema,
      vehicle_id: idSchema.nullable(),
      advisor_id: idSchema,
      is_mechanic_fault: z.boolean(),
      service_discount_pct: percentSchema,
      goods_discount_pct: percentSchema,
    })
    .partial()
    .strict(),
  ...patchShape,
});
export type UpdateOrderInput = z.output<typeof updateOrderSchema>;

/** Changing one of these needs `orders.manage`. */
export const MANAGED_ORDER_FIELDS = [
  'advisor_id',
  'is_mechanic_fault',
  'service_discount_pct',
  'goods_discount_pct',
] as const;

/** These cannot change after the handover or the cancellation. */
export const LOCKED_ORDER_FIELDS = [
  'column_id',
  'client_id',
  'vehicle_id',
  ...MANAGED_ORDER_FIELDS,
] as const;

export const roundTotalSchema = z.object({
  target_total: amountSchema,
  /** The unrounded total that the employee saw. The request is refused if it has changed. */
  expected_total: amountSchema.optional(),
  ...editTimeShape,
});
export type RoundTotalInput = z.output<typeof roundTotalSchema>;

export const addOrderPhotosSchema = z.object({
  photo_ids: z.array(idSchema).min(1),
  ...editTimeShape,
});

export const cancelOrderSchema = z.object({ reason: shortTextSchema.min(1, 'Укажите причину') });

export const idListSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(idSchema).max(MAX_SEARCH_ID_COUNT));

export const orderListQuerySchema = pageQuerySchema.extend({
  client_id: idSchema.optional(),
  vehicle_id: idSchema.optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  closed_before: instantSchema.optional(),
  // The app caches every client and vehicle, so it resolves the search text to ids.
  // An order matches the search when it matches any of the three parameters.
  search_number: z.coerce.number().int().min(0).max(999_999_999).optional(),
  search_client_ids: idListSchema.optional(),
  search_vehicle_ids: idListSchema.optional(),
});
export type OrderListQuery = z.output<typeof orderListQuerySchema>;
