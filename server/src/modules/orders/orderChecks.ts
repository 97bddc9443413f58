import { MAX_AMOUNT } from '@domkrat/core/common/money';
import { isPromisedBefore } from '@domkrat/core/orders/acceptance';
import { MAX_LINE_COUNT } from '@domkrat/core/orders/inputSchemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { TenantContext } from '../../context';
import type { ClientRow, VehicleRow } from '../../database/schema/clients';
import type { WorkOrderRow } from '../../database/schema/orders';
import { ConflictError, ValidationError } from '../../errors';
import { getVehicle } from '../clients/queries';

export function assertOrderUnfinished(order: WorkOrderRow): void {
  if (isOrderFinished(order)) {
    throw new ConflictError(
      order.status === 'closed' ? 'order_closed' : 'order_cancelled',
      `Order ${order.id} has status ${order.status}`,
    );
  }
}

export function assertPromisedAfter(
  promisedAt: string | null | undefined,
  intakeTime: string,
): void {
  if (isPromisedBefore(promisedAt, intakeTime)) {
    throw new ValidationError(
      'promised_before_intake',
      `promised_at ${String(promisedAt)} is before the intake time ${intakeTime}`,
    );
  }
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > MAX_LINE_COUNT) {
    throw new ValidationError(
      'too_many_lines',
      `Line count ${lineCount} exceeds ${MAX_LINE_COUNT}`,
    );
  }
}

export function assertOrderTotal(total: number): void {
  if (total > MAX_AMOUNT) {
    throw new ValidationError('order_total_too_large', `total ${total} exceeds ${MAX_AMOUNT}`);
  }
}

/** Throws when the vehicle belongs to another client. */
export async function findClientVehicle(
  context: TenantContext,
  client: ClientRow,
  vehicleId: string | null,
): Promise<VehicleRow | undefined> {
  const vehicle = vehicleId ? await getVehicle(context, vehicleId) : undefined;

  if (vehicle && vehicle.client_id !== client.id) {
    throw new ValidationError(
      'vehicle_client_mismatch',
      `Vehicle ${vehicle.id} does not belong to client ${client.id}`,
    );
  }
  return vehicle;
}
