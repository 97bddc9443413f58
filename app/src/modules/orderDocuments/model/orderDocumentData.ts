import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import type { Instant } from '@domkrat/core/common/localTime';
import type { DueService } from '@domkrat/core/dueServices/schemas';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { HandoverSnapshot, PrintedTerms } from '@domkrat/core/orders/handoverSnapshot';
import { buildPrintedTerms } from '@domkrat/core/orders/printedTerms';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { Organisation } from '@domkrat/core/organisations/schemas';

/** The current rows from which the documents of one order are printed. */
export interface OrderDocumentData {
  order: WorkOrder;
  client: Client | undefined;
  vehicle: Vehicle | undefined;
  organisation: Organisation;
  employees: ReadonlyMap<string, Employee>;
  printedBy: Employee;
  printedAt: Instant;
  /** The forecast for an order that is not handed over yet. */
  dueServices?: DueService[];
  /** The requested parts whose price of 0 is not final. */
  unpricedLines?: OrderLine[];
}

export interface PrintedValues extends Pick<
  HandoverSnapshot,
  'organisation' | 'client' | 'vehicle'
> {
  order: WorkOrder & PrintedTerms;
  dueServices: DueService[];
  unpricedLines: OrderLine[];
}

/** The values of a closed order's handover replace the current ones. */
export function resolvePrintedValues(data: OrderDocumentData): PrintedValues {
  const { order, client = null, vehicle = null, organisation, employees, printedBy } = data;
  const snapshot = order.handover_snapshot;
  const terms =
    snapshot?.terms ??
    buildPrintedTerms(order, employees, snapshot?.handed_over_by ?? printedBy.id);

  return {
    order: { ...order, ...terms },
    organisation: snapshot?.organisation ?? organisation,
    client: snapshot?.client ? { ...client, ...snapshot.client } : client,
    vehicle: snapshot?.vehicle ?? vehicle,
    dueServices: (snapshot ? snapshot.due_services : data.dueServices) ?? [],
    unpricedLines: data.unpricedLines ?? [],
  };
}
