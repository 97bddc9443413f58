import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import type { WriteRequest } from '../../../api/createApiClient';

export function buildUpdateOrganisationRequest(
  changes: Partial<OrganisationSettings>,
): WriteRequest {
  return { method: 'patch', path: '/organisation', body: { changed_fields: changes } };
}
