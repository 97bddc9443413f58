import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { organisationEndpoints } from '@domkrat/core/organisations/endpoints';
import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';

export function buildUpdateOrganisationRequest(
  changes: Partial<OrganisationSettings>,
): WriteRequest {
  return buildRequest(organisationEndpoints.updateOrganisation, {
    body: { changed_fields: changes },
  });
}
