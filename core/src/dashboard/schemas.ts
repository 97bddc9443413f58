import { z } from 'zod';
import { ROLES } from '../employees/permissions';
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

/** An organisation of the caller's login, as its employee there may see it. */
export const organisationSummarySchema = z
  .object({
    ...dashboardSchema.shape,
    org_id: z.string(),
    name: z.string(),
    employee_id: z.string(),
    role: z.enum(ROLES),
    /** Omitted without an open shift or the permission to see its amounts. */
    expected_cash: z.number().optional(),
  })
  .meta({ id: 'OrganisationSummary' });
export type OrganisationSummary = z.output<typeof organisationSummarySchema>;

/** Revenue in kopecks by local date. Days without payments are absent. */
export const revenueByDateSchema = z.record(z.string(), z.number());
export type RevenueByDate = z.output<typeof revenueByDateSchema>;
