import type { TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { clients, vehicles, type ClientRow, type VehicleRow } from '../../database/schema/clients';

export function getClient(context: TenantContext, id: string): Promise<ClientRow> {
  return getRowById(context, clients, id);
}

export function getVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  return getRowById(context, vehicles, id);
}
