import { organisationEndpoints } from '@domkrat/core/organisations/endpoints';
import { getOrganisation } from '../../database/organisationQueries';
import { defineWriteRoute } from '../../http/defineRoute';
import { updateOrganisation } from './updateOrganisation';

export const organisationRoutes = [
  defineWriteRoute({
    ...organisationEndpoints.updateOrganisation,
    summary: "Change the organisation's settings",
    permission: 'settings.manage',
    write: (context, { body }) => updateOrganisation(context, body.changed_fields),
    read: (context, orgId) => getOrganisation(context.database, orgId),
  }),
];
