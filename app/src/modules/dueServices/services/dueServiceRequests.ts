import { buildRequest, type ListRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { dueServiceEndpoints } from '@domkrat/core/dueServices/endpoints';
import type { DueService, DueVehicle } from '@domkrat/core/dueServices/schemas';
import type { DueReason } from '../model/dueLabels';

export function buildVehicleDueServicesRequest(id: string): ReadRequest<DueService[]> {
  return buildRequest(dueServiceEndpoints.listVehicleDueServices, { params: { id } });
}

export function buildOrderDueServicesRequest(id: string): ReadRequest<DueService[]> {
  return buildRequest(dueServiceEndpoints.listOrderDueServices, { params: { id } });
}

export function buildDueVehiclesRequest(reason: DueReason): ListRequest<DueVehicle> {
  return reason === 'interval'
    ? buildRequest(dueServiceEndpoints.listVehiclesWithDueServices, { query: {} })
    : buildRequest(dueServiceEndpoints.listVehiclesWithDeclinedWork, { query: {} });
}
