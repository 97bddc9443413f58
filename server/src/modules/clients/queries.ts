import type { TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { NotFoundError } from '../../errors';
import { clients, vehicles, type ClientRow, type VehicleRow } from './tables';

export function listClientsByIds(context: TenantContext, ids: string[]): Promise<ClientRow[]> {
  return context.database
    .select()
    .from(clients)
    .where(matchRows(context, clients, ids));
}

export async function getClient(context: TenantContext, id: string): Promise<ClientRow> {
  const [client] = await listClientsByIds(context, [id]);

  if (!client) {
    throw new NotFoundError('Client', id);
  }
  return client;
}

export function listVehiclesByIds(context: TenantContext, ids: string[]): Promise<VehicleRow[]> {
  return context.database
    .select()
    .from(vehicles)
    .where(matchRows(context, vehicles, ids));
}

export async function getVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  const [vehicle] = await listVehiclesByIds(context, [id]);

  if (!vehicle) {
    throw new NotFoundError('Vehicle', id);
  }
  return vehicle;
}
