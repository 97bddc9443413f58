import type { OrderDocumentData } from '@domkrat/app/modules/orderDocuments/model/orderDocumentData';
import { requireData, type TestEmployee } from './testClient';

/** Reads the rows from which the employee's phone prints an order. */
export async function loadDocumentData(
  employee: TestEmployee,
  orderId: string,
): Promise<OrderDocumentData> {
  const { changes } = await requireData(employee.get('/sync'));
  const findById = (rows, id: string) => rows.find((row) => row.id === id);
  const order = findById(changes.work_orders, orderId);

  return {
    order,
    client: findById(changes.clients, order.client_id),
    vehicle: findById(changes.vehicles, order.vehicle_id),
    organisation: changes.organisations[0],
    employees: new Map(changes.employees.map((row) => [row.id, row])),
    printedBy: findById(changes.employees, employee.id),
    printedAt: order.created_at,
  };
}
