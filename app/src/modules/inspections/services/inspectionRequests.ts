import { buildRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import type { Inspection, InspectionSummary } from '@domkrat/core/inspections/schemas';

export function buildGetInspectionRequest(id: string): ReadRequest<Inspection> {
  return buildRequest(inspectionEndpoints.getInspection, { params: { id } });
}

export function buildListOrderInspectionsRequest(id: string): ReadRequest<InspectionSummary[]> {
  return buildRequest(inspectionEndpoints.listOrderInspections, { params: { id } });
}

export function buildListVehicleInspectionsRequest(id: string): ReadRequest<InspectionSummary[]> {
  return buildRequest(inspectionEndpoints.listVehicleInspections, { params: { id } });
}
