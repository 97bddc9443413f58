import { buildRequest, type ApiRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { importEndpoints } from '@domkrat/core/imports/endpoints';
import type { ImportEntityType } from '@domkrat/core/imports/fields';
import type { ImportProgress } from '@domkrat/core/imports/schemas';

export function buildGetImportProgressRequest(idempotencyKey: string): ReadRequest<ImportProgress> {
  return buildRequest(importEndpoints.getImportProgress, { params: { key: idempotencyKey } });
}

export function buildExportRecordsRequest(entityType: ImportEntityType): ApiRequest {
  return buildRequest(importEndpoints.exportRecords, { query: { entity_type: entityType } });
}
