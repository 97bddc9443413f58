import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';

export function buildUpdateOrganisationRequest(
  changes: Partial<OrganisationSettings>,
): WriteRequest {
  return { method: 'patch', path: '/organisation', body: { changed_fields: changes } };
}
