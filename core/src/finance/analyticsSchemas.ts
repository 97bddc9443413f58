import { z } from 'zod';
import { UNITS } from '../common/quantity';
import { LINE_KINDS } from '../orders/schemas';
import { TENDER_METHODS } from '../payments/schemas';
import { dateRangeSchema } from './dateRanges';

export const salesSummarySchema = z
  .object({
    /** Orders handed over in the period. */
    order_count: z.number(),
    /** Sales before returns, divided by `order_count`. */
    average_order: z.number(),
    /** Net of points and returns. */
    sales_by_kind: z.record(z.enum(LINE_KINDS), z.number()),
    revenue_by_method: z.record(z.enum(TENDER_METHODS), z.number()),
    /** Clients whose first handover is in the period. */
    new_client_count: z.number(),
    /** Clients with a handover in the period and another before it. */
    returning_client_count: z.number(),
  })
  .meta({ id: 'SalesSummary' });
export type SalesSummary = z.output<typeof salesSummarySchema>;

export const topSalesQuerySchema = dateRangeSchema.safeExtend({ kind: z.enum(LINE_KINDS) });
export type TopSalesQuery = z.output<typeof topSalesQuerySchema>;

export const topSaleSchema = z
  .object({
    /** The item or the catalogue service; null for free-text lines, which are grouped by name. */
    catalogue_id: z.string().nullable(),
    name: z.string(),
    qty: z.number(),
    /** Set for an item. */
    unit: z.enum(UNITS).nullable(),
    amount: z.number(),
    /** `amount` minus cost. Omitted without `cost.view`. */
    margin: z.number().optional(),
  })
  .meta({ id: 'TopSale' });
export type TopSale = z.output<typeof topSaleSchema>;

export const mechanicOutputSchema = z
  .object({
    employee_id: z.string(),
    name: z.string(),
    /** Service lines handed over, net of points and returns. */
    service_sales: z.number(),
    service_count: z.number(),
    /** Warranty orders handed over in the period that redo an order of this employee. */
    rework_count: z.number(),
    /** Those of `rework_count` with `is_mechanic_fault`. */
    fault_rework_count: z.number(),
    /** Both are 0 for an employee who is not in the schedule. */
    booked_minutes: z.number(),
    working_minutes: z.number(),
  })
  .meta({ id: 'MechanicOutput' });
export type MechanicOutput = z.output<typeof mechanicOutputSchema>;

export const balancesSchema = z
  .object({ client_debt: z.number(), supplier_debt: z.number(), stock_value: z.number() })
  .meta({ id: 'Balances' });
export type Balances = z.output<typeof balancesSchema>;

const statusTotalSchema = z.object({ count: z.number(), amount: z.number() });

export const recommendationTotalsSchema = z
  .object({ approved: statusTotalSchema, declined: statusTotalSchema, pending: statusTotalSchema })
  .meta({ id: 'RecommendationTotals' });
export type RecommendationTotals = z.output<typeof recommendationTotalsSchema>;
