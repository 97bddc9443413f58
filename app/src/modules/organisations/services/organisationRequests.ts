import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { dashboardEndpoints } from '@domkrat/core/dashboard/endpoints';
import type { OrganisationSummary } from '@domkrat/core/dashboard/schemas';
import { organisationEndpoints } from '@domkrat/core/organisations/endpoints';
import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';

export function buildUpdateOrganisationRequest(
  changes: Partial<OrganisationSettings>,
): WriteRequest {
  return buildRequest(organisationEndpoints.updateOrganisation, {
    body: { changed_fields: changes },
  });
}

export function buildOrganisationListRequest(): ReadRequest<OrganisationSummary[]> {
  return buildRequest(dashboardEndpoints.listOrganisationSummaries, {});
}
