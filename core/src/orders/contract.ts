import { workOrderSchema } from './schemas';

export type OrderResponseCode = never;

export const orderSyncedTables = { work_orders: workOrderSchema };
