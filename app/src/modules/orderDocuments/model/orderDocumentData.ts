import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import type { Instant } from '@domkrat/core/common/localTime';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { Organisation } from '@domkrat/core/organisations/schemas';

/** Everything that the documents of one order print. All of it comes from the cache. */
export interface OrderDocumentData {
  order: WorkOrder;
  client: Client;
  vehicle: Vehicle;
  organisation: Organisation;
  employees: ReadonlyMap<string, Employee>;
  printedBy: Employee;
  printedAt: Instant;
}
