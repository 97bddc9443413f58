import {
  handoverSnapshotSchema,
  type HandoverSnapshot,
} from '@domkrat/core/orders/handoverSnapshot';
import type { WriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { getClient, getVehicle } from '../clients/queries';

export async function loadHandoverSnapshot(
  context: WriteContext,
  { client_id, vehicle_id }: Pick<WorkOrderRow, 'client_id' | 'vehicle_id'>,
): Promise<HandoverSnapshot> {
  return handoverSnapshotSchema.parse({
    organisation: context.organisation,
    client: client_id && (await getClient(context, client_id)),
    vehicle: vehicle_id && (await getVehicle(context, vehicle_id)),
    handed_over_by: context.employee.id,
  });
}
