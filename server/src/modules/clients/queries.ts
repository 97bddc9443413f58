import type { Client } from '@domkrat/core/clients/schemas';
import type { EmployeeContext, TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { clients, vehicles, type ClientRow, type VehicleRow } from '../../database/schema/clients';
import { redactContacts } from './redactContacts';

export function getClient(context: TenantContext, id: string): Promise<ClientRow> {
  return getRowById(context, clients, id);
}

export async function getVisibleClient(context: EmployeeContext, id: string): Promise<Client> {
  return redactContacts(context, await getClient(context, id));
}

export function getVehicle(context: TenantContext, id: string): Promise<VehicleRow> {
  return getRowById(context, vehicles, id);
}
