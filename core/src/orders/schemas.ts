import { z } from 'zod';
import { UNITS } from '../common/quantity';
import { fiscalDocumentSummarySchema } from '../fiscal/schemas';
import { instalmentPlanSchema, paymentSchema } from '../payments/schemas';
import { damageMarkSchema } from './damageMarks';
import { handoverSnapshotSchema } from './handoverSnapshot';
import { mechanicShareSchema } from './mechanicShares';

export const ORDER_STATUSES = ['draft', 'open', 'ready', 'closed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_KINDS = ['repair', 'counter_sale', 'warranty', 'imported'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const LINE_KINDS = ['service', 'goods'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const SUPPLY_STATUSES = ['in_stock', 'to_order', 'ordered', 'received'] as const;
export type SupplyStatus = (typeof SUPPLY_STATUSES)[number];

export const orderLineSchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    kind: z.enum(LINE_KINDS),
    item_id: z.string().nullable(),
    service_id: z.string().nullable(),
    name: z.string(),
    unit: z.enum(UNITS),
    sku: z.string(),
    manufacturer: z.string(),
    qty: z.number(),
    price: z.number(),
    /** Present when an edit has set `price` to 0. */
    is_free: z.boolean().optional(),
    discount_pct: z.number(),
    /** The line's share of a "round to" discount, subtracted after `discount_pct`. */
    discount_amount: z.number(),
    total: z.number(),
    /** The cost of one unit. Omitted without `cost.view`, as are the next three fields. */
    cost: z.number().optional(),
    /** The cost of the quantity that was not restocked. */
    total_cost: z.number().optional(),
    /** The purchase price of one unit that no lot covers. */
    expected_cost: z.number().nullable().optional(),
    is_cost_unknown: z.boolean().optional(),
    /** Present without `cost.view` when the line has an `expected_cost`. */
    is_purchase_planned: z.boolean().optional(),
    /** Derived from the next three fields. Null for a line that takes nothing from stock. */
    supply_status: z.enum(SUPPLY_STATUSES).nullish(),
    /** The quantity that stock does not cover. */
    shortfall_qty: z.number(),
    /** The part of `shortfall_qty` that sent supplier orders cover. */
    ordered_qty: z.number(),
    /** The quantity that was delivered for the line, or after it was added. */
    received_qty: z.number(),
    /** When all of `ordered_qty` should arrive. */
    expected_at: z.string().nullable(),
    /** The supplier order that delivers the last of `ordered_qty`. */
    supplier_order_id: z.string().nullable(),
    /** The employee of the first share. */
    mechanic_id: z.string().nullable(),
    mechanic_shares: z.array(mechanicShareSchema),
    is_client_part: z.boolean(),
    returned_qty: z.number(),
    /** One for each unit, or the code of the container of measured goods. */
    marking_codes: z.array(z.string()),
    returned_marking_codes: z.array(z.string()),
    /** The quantity that may be sold without a marking code. */
    marking_exempt_qty: z.number(),
    /** Copied from a marked item at the handover. */
    is_excisable: z.boolean(),
  })
  .meta({ id: 'OrderLine' });
export type OrderLine = z.output<typeof orderLineSchema>;

export const workOrderSchema = z
  .object({
    id: z.string(),
    /** Null only in the app, until the server has received the order. */
    number: z.number().nullable(),
    kind: z.enum(ORDER_KINDS),
    /** Null only for a counter sale. */
    client_id: z.string().nullable(),
    vehicle_id: z.string().nullable(),
    column_id: z.string().nullable(),
    status: z.enum(ORDER_STATUSES),
    total: z.number(),
    paid: z.number(),
    points_spent: z.number(),
    points_earned: z.number(),
    /** The settlement receipt value of the lines returned after handover. */
    returned_amount: z.number(),
    written_off_amount: z.number(),
    amount_due: z.number(),
    service_discount_pct: z.number(),
    goods_discount_pct: z.number(),
    notes: z.string(),
    complaint: z.string(),
    visible_damage: z.string(),
    damage_marks: z.array(damageMarkSchema),
    mileage: z.number().nullable(),
    /** The vehicle's mileage before `mileage` replaced it. */
    previous_mileage: z.number().nullable(),
    promised_at: z.string().nullable(),
    photos: z.array(z.string()),
    cancellation_reason: z.string().nullable(),
    /** The order whose work a warranty order redoes. */
    original_order_id: z.string().nullable(),
    is_mechanic_fault: z.boolean(),
    /** The employee who took the vehicle in. */
    advisor_id: z.string().nullable(),
    /** The default mechanic of the lines that the app adds. Pay follows the lines. */
    mechanic_id: z.string().nullable(),
    created_by: z.string(),
    created_at: z.string(),
    /** When the order became `open`. */
    accepted_at: z.string().nullable(),
    closed_at: z.string().nullable(),
    handover_snapshot: handoverSnapshotSchema.nullable(),
    revision: z.number(),
    lines: z.array(orderLineSchema),
    payments: z.array(paymentSchema),
    instalment_plan: instalmentPlanSchema.nullable(),
    receipts: z.array(fiscalDocumentSummarySchema),
  })
  .meta({ id: 'WorkOrder' });
export type WorkOrder = z.output<typeof workOrderSchema>;

const orderLineSummarySchema = orderLineSchema.pick({
  kind: true,
  item_id: true,
  service_id: true,
  name: true,
  unit: true,
  qty: true,
  price: true,
});
export type OrderLineSummary = z.output<typeof orderLineSummarySchema>;

/** The fields that lists read. A `WorkOrder` has all of them, so a list can mix the two. */
export const orderSummarySchema = workOrderSchema
  .pick({
    id: true,
    number: true,
    kind: true,
    client_id: true,
    vehicle_id: true,
    column_id: true,
    status: true,
    total: true,
    amount_due: true,
    complaint: true,
    mileage: true,
    created_at: true,
    accepted_at: true,
  })
  .extend({
    lines: z.array(orderLineSummarySchema),
    receipts: z.array(fiscalDocumentSummarySchema.pick({ status: true })),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.output<typeof orderSummarySchema>;
