import {
  handoverSnapshotSchema,
  type HandoverSnapshot,
} from '@domkrat/core/orders/handoverSnapshot';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { buildPrintedTerms } from '@domkrat/core/orders/printedTerms';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import type { WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import type { OrderLineRow, WorkOrderRow } from '../../database/schema/orders';
import { getClient, getVehicle } from '../clients/queries';
import { findOpenPlan } from '../instalments/queries';

/** `order` includes the points and the money of the request that hands it over. */
export async function loadHandoverSnapshot(
  context: WriteContext,
  order: WorkOrderRow,
  lines: OrderLineRow[],
): Promise<HandoverSnapshot> {
  const amount_due = calculateAmountDue(order);
  const plan = amount_due > 0 ? await findOpenPlan(context, order.id) : undefined;
  const namedEmployees = await listRowsByIds(context, employees, [
    context.employee.id,
    order.advisor_id ?? order.created_by,
    ...listOrderMechanicIds({ lines }),
  ]);

  return handoverSnapshotSchema.parse({
    organisation: context.organisation,
    client: order.client_id && (await getClient(context, order.client_id)),
    vehicle: order.vehicle_id && (await getVehicle(context, order.vehicle_id)),
    handed_over_by: context.employee.id,
    terms: buildPrintedTerms(
      { ...order, amount_due, lines, instalment_plan: plan ?? null },
      new Map(namedEmployees.map((employee) => [employee.id, employee])),
      context.employee.id,
    ),
  });
}
