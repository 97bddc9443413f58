import type { ModuleContract } from '../api/moduleContract';
import { workOrderSchema } from './schemas';

export const orderContract = {
  responseCodes: [
    'order_closed',
    'order_cancelled',
    'handover_required',
    'order_client_locked',
    'order_has_payments',
    'order_has_no_client',
    'vehicle_client_mismatch',
    'promised_before_intake',
    'original_order_not_closed',
    'warranty_discount_fixed',
    'target_exceeds_total',
    'order_total_changed',
    'rounding_cleared',
    'too_many_lines',
    'too_many_order_photos',
    'order_total_too_large',
    'line_deleted',
    'goods_line_not_shareable',
  ],
  syncedTables: { work_orders: workOrderSchema },
} as const satisfies ModuleContract;

export type OrderResponseCode = (typeof orderContract.responseCodes)[number];
