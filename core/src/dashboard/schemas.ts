import { z } from 'zod';
import { SHIFT_STATUSES } from '../shifts/schemas';

/** The number of days, today included, whose revenue `revenue.view` discloses. */
export const RECENT_REVENUE_DAY_COUNT = 7;

export const dashboardSchema = z
  .object({
    /** Omitted without `revenue.view`. */
    revenue_today: z.number().optional(),
    open_order_count: z.number(),
    shift_status: z.enum(SHIFT_STATUSES),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.output<typeof dashboardSchema>;

/** Revenue in kopecks by local date. Days without payments are absent. */
export const revenueByDateSchema = z.record(z.string(), z.number());
export type RevenueByDate = z.output<typeof revenueByDateSchema>;
