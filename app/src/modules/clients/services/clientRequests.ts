import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import type {
  Client,
  ClientContacts,
  ContactPurpose,
  MergePreview,
  Vehicle,
} from '@domkrat/core/clients/schemas';

export function buildContactsRequest(
  orderId: string,
  purpose: ContactPurpose,
): WriteRequest<ClientContacts> {
  return buildRequest(clientEndpoints.requestContacts, {
    params: { id: orderId },
    body: { purpose },
  });
}

export function buildClientMergePreviewRequest(sourceId: string): ReadRequest<MergePreview> {
  return buildRequest(clientEndpoints.previewClientMerge, { params: { id: sourceId } });
}

export function buildMergeClientsRequest(targetId: string, sourceId: string): WriteRequest<Client> {
  return buildRequest(clientEndpoints.mergeClients, {
    params: { id: targetId },
    body: { source_client_id: sourceId },
  });
}

export function buildVehicleMergePreviewRequest(sourceId: string): ReadRequest<MergePreview> {
  return buildRequest(clientEndpoints.previewVehicleMerge, { params: { id: sourceId } });
}

export function buildMergeVehiclesRequest(
  targetId: string,
  sourceId: string,
): WriteRequest<Vehicle> {
  return buildRequest(clientEndpoints.mergeVehicles, {
    params: { id: targetId },
    body: { source_vehicle_id: sourceId },
  });
}
