import type { Client } from '@domkrat/core/clients/schemas';
import type { EmployeeContext, TenantContext } from '../../context';
import { findRemainingIds } from '../../database/findRemainingIds';
import { findRowById, getRowById } from '../../database/rowsById';
import { clients, vehicles, type ClientRow, type VehicleRow } from '../../database/schema/clients';
import { redactContacts } from './redactContacts';

export function getClient(context: TenantContext, id: string): Promise<ClientRow> {
  return getRowById(context, clients, id);
}

/** The replay of a write can name a record that was merged after the write. */
async function getRemainingId(context: TenantContext, id: string): Promise<string> {
  return (await findRemainingIds(context, [id])).get(id) ?? id;
}

export async function getRemainingClient(context: TenantContext, id: string): Promise<ClientRow> {
  const client = await findRowById(context, clients, id);
  return client ?? getClient(context, await getRemainingId(context, id));
}

export async function getVisibleClient(context: EmployeeContext, id: string): Promise<Client> {
  return redactContacts(context, await getRemainingClient(context, id));
}

export function getVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  return getRowById(context, vehicles, id);
}

export async function getRemainingVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  const vehicle = await findRowById(context, vehicles, id);
  return vehicle ?? getVehicle(context, await getRemainingId(context, id));
}
