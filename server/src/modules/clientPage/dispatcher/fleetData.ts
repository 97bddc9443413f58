import { addMonths } from '@domkrat/core/common/localTime';
import { getUnitStart } from '@domkrat/core/finance/dateRanges';
import type { InvoiceSummary } from '@domkrat/core/invoices/schemas';
import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { and, desc, eq, gt, gte, inArray, sql } from 'drizzle-orm';
import { pick, union } from 'es-toolkit';
import { getToday } from '../../../context';
import { matchReference, matchTenant, sumValues } from '../../../database/conditions';
import { selectDate } from '../../../database/opaqueValues';
import { vehicles, type VehicleRow } from '../../../database/schema/clients';
import { invoices } from '../../../database/schema/invoices';
import { workOrders, type WorkOrderRow } from '../../../database/schema/orders';
import { saleEntries } from '../../../database/schema/payments';
import { recommendations } from '../../../database/schema/recommendations';
import { getBalanceAmounts, type BalanceAmounts } from '../../balances/queries';
import { getSystemColumnId } from '../../board/queries';
import { listInvoicesByIds, listUnpaidInvoiceIds } from '../../invoices/queries';
import type { LinkedClient } from '../../orderLinks/dispatcherLinks';

const RECENT_INVOICE_COUNT = 6;

const ORDER_COLUMNS = pick(workOrders, [
  'id',
  'number',
  'status',
  'column_id',
  'promised_at',
  'total',
]);
const VEHICLE_COLUMNS = pick(vehicles, ['make', 'model', 'plate', 'plate_format']);

export type FleetVehicle = Pick<VehicleRow, keyof typeof VEHICLE_COLUMNS>;

export interface FleetOrder {
  order: Pick<WorkOrderRow, keyof typeof ORDER_COLUMNS>;
  vehicle: FleetVehicle | null;
  pendingOfferCount: number;
}

export interface VehicleSpending {
  /** Null for the orders without a vehicle. */
  vehicle: FleetVehicle | null;
  monthAmount: number;
  yearAmount: number;
  lastOrderId: string;
}

export interface FleetData extends LinkedClient {
  balance: BalanceAmounts;
  orders: FleetOrder[];
  intakeColumnId: string;
  /** The unpaid and the recent ones, newest first. */
  invoices: InvoiceSummary[];
  spending: VehicleSpending[];
}

function listUnfinishedOrders({ context, client }: LinkedClient): Promise<FleetOrder[]> {
  const pendingOfferCount = context.database.$count(
    recommendations,
    and(
      matchReference(recommendations, recommendations.order_id, workOrders),
      eq(recommendations.status, 'pending'),
    ),
  );

  return context.database
    .select({ order: ORDER_COLUMNS, vehicle: VEHICLE_COLUMNS, pendingOfferCount })
    .from(workOrders)
    .leftJoin(vehicles, matchReference(workOrders, workOrders.vehicle_id, vehicles))
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.client_id, client.id),
        inArray(workOrders.status, ACTIVE_ORDER_STATUSES),
      ),
    )
    .orderBy(workOrders.number);
}

/** Sums this month and the last 12 months, net of returns, by descending amount. */
function listVehicleSpending({ context, client }: LinkedClient): Promise<VehicleSpending[]> {
  const today = getToday(context);
  const { amount, date } = saleEntries;

  return context.database
    .select({
      vehicle: VEHICLE_COLUMNS,
      monthAmount: sumValues(amount, gte(date, selectDate(getUnitStart('month', today)))),
      yearAmount: sumValues(amount),
      lastOrderId: sql<string>`(array_agg(${workOrders.id} order by ${workOrders.closed_at} desc))[1]`,
    })
    .from(saleEntries)
    .innerJoin(workOrders, matchReference(saleEntries, saleEntries.order_id, workOrders))
    .leftJoin(vehicles, matchReference(workOrders, workOrders.vehicle_id, vehicles))
    .where(
      and(
        matchTenant(context, saleEntries),
        eq(saleEntries.client_id, client.id),
        gt(date, selectDate(addMonths(today, -12))),
      ),
    )
    .groupBy(vehicles.org_id, vehicles.id)
    .orderBy(desc(sumValues(amount)));
}

async function listFleetInvoices({ context, client }: LinkedClient): Promise<InvoiceSummary[]> {
  const unpaidIds = await listUnpaidInvoiceIds(context, [client.id]);
  const recentRows = await context.database
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(matchTenant(context, invoices), eq(invoices.client_id, client.id)))
    .orderBy(desc(invoices.date), desc(invoices.number))
    .limit(RECENT_INVOICE_COUNT);
  const recentIds = recentRows.map(({ id }) => id);

  return (await listInvoicesByIds(context, union(unpaidIds, recentIds))).reverse();
}

export async function loadFleetData(link: LinkedClient): Promise<FleetData> {
  const { context, client } = link;

  return {
    ...link,
    balance: await getBalanceAmounts(context, client.id),
    orders: await listUnfinishedOrders(link),
    intakeColumnId: await getSystemColumnId(context, 'intake'),
    invoices: await listFleetInvoices(link),
    spending: await listVehicleSpending(link),
  };
}
