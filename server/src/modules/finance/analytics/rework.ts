import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { and, eq, isNotNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { orderLines, workOrders } from '../../../database/schema/orders';
import { matchHandovers } from '../rangeConditions';

interface Rework {
  originalMechanicIds: string[];
  isMechanicFault: boolean;
}

/** Returns one element for each warranty order that was handed over in `range`. */
export async function listRework(context: TenantContext, range: DateRange): Promise<Rework[]> {
  const originalLines = await context.database
    .select({
      warranty_order_id: workOrders.id,
      is_mechanic_fault: workOrders.is_mechanic_fault,
      mechanic_shares: orderLines.mechanic_shares,
    })
    .from(workOrders)
    .innerJoin(
      orderLines,
      and(
        eq(orderLines.org_id, workOrders.org_id),
        eq(orderLines.order_id, workOrders.original_order_id),
      ),
    )
    .where(and(matchHandovers(context, range), isNotNull(workOrders.original_order_id)));

  return Object.values(groupBy(originalLines, (line) => line.warranty_order_id)).map((lines) => ({
    originalMechanicIds: listOrderMechanicIds({ lines }),
    isMechanicFault: lines.some((line) => line.is_mechanic_fault),
  }));
}
