import type { TenantContext } from '../../context';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { clients, vehicles, type ClientRow, type VehicleRow } from '../../database/schema/clients';
import { NotFoundError } from '../../errors';

export const listClientsByIds = defineRowsByIdQuery(clients);

export async function getClient(context: TenantContext, id: string): Promise<ClientRow> {
  const [client] = await listClientsByIds(context, [id]);

  if (!client) {
    throw new NotFoundError('Client', id);
  }
  return client;
}

export const listVehiclesByIds = defineRowsByIdQuery(vehicles);

export async function getVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  const [vehicle] = await listVehiclesByIds(context, [id]);

  if (!vehicle) {
    throw new NotFoundError('Vehicle', id);
  }
  return vehicle;
}
