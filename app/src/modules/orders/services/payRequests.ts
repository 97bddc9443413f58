import { buildRequest } from '@domkrat/core/api/buildRequest';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { AssignMechanicInput } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { CorrectOrderPayInput, ReassignLineInput } from '@domkrat/core/payroll/corrections';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildAssignMechanicRequest(
  orderId: string,
  body: AssignMechanicInput,
): OnlineWriteRequest<WorkOrder> {
  const params = { id: orderId };

  return { ...buildRequest(orderEndpoints.assignMechanic, { params, body }), orderId };
}

export function buildReassignLineRequest(
  { id, order_id }: Pick<OrderLine, 'id' | 'order_id'>,
  body: ReassignLineInput,
): OnlineWriteRequest<WorkOrder> {
  const params = { id: order_id, line_id: id };

  return { ...buildRequest(payrollEndpoints.reassignLine, { params, body }), orderId: order_id };
}

export function buildCorrectOrderPayRequest(
  orderId: string,
  body: CorrectOrderPayInput,
): OnlineWriteRequest<WorkOrder> {
  const params = { id: orderId };

  return { ...buildRequest(payrollEndpoints.correctOrderPay, { params, body }), orderId };
}
