import type { DueService } from '@domkrat/core/dueServices/schemas';
import {
  handoverSnapshotSchema,
  type HandoverSnapshot,
  type PrintedTerms,
} from '@domkrat/core/orders/handoverSnapshot';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { buildPrintedTerms } from '@domkrat/core/orders/printedTerms';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import type { WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import type { ClientRow } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import type { OrderLineRow, WorkOrderRow } from '../../database/schema/orders';
import { getVehicle } from '../clients/queries';
import { findOpenPlan } from '../instalments/queries';
import { saveOrderChanges } from './orderWrites';
import { listOrderLineRows } from './queries';

async function loadPrintedTerms(
  context: WriteContext,
  order: WorkOrderRow,
  lines: OrderLineRow[],
  signerId: string,
): Promise<PrintedTerms> {
  const amount_due = calculateAmountDue(order);
  const plan = amount_due > 0 ? await findOpenPlan(context, order.id) : undefined;
  const namedEmployees = await listRowsByIds(context, employees, [
    signerId,
    order.advisor_id ?? order.created_by,
    ...listOrderMechanicIds({ lines }),
  ]);

  return buildPrintedTerms(
    { ...order, amount_due, lines, instalment_plan: plan ?? null },
    new Map(namedEmployees.map((employee) => [employee.id, employee])),
    signerId,
  );
}

export interface Handover {
  /** Includes the points and the money of the request that hands it over. */
  order: WorkOrderRow;
  lines: OrderLineRow[];
  client: ClientRow | null;
}

export async function loadHandoverSnapshot(
  context: WriteContext,
  { order, lines, client }: Handover,
  dueServices: DueService[],
): Promise<HandoverSnapshot> {
  return handoverSnapshotSchema.parse({
    organisation: context.organisation,
    client,
    vehicle: order.vehicle_id && (await getVehicle(context, order.vehicle_id)),
    due_services: dueServices,
    handed_over_by: context.employee.id,
    terms: await loadPrintedTerms(context, order, lines, context.employee.id),
  });
}

/** Adds `terms` to a snapshot without them, so that a pay correction does not change a reprint. */
export async function freezePrintedTerms(
  context: WriteContext,
  order: WorkOrderRow,
): Promise<void> {
  const snapshot = order.handover_snapshot;
  if (!snapshot || snapshot.terms) {
    return;
  }

  const lines = await listOrderLineRows(context, order.id);
  const terms = await loadPrintedTerms(context, order, lines, snapshot.handed_over_by);
  await saveOrderChanges(context, order.id, {
    handover_snapshot: handoverSnapshotSchema.parse({ ...snapshot, terms }),
  });
}
