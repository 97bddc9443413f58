import { organisationSchema } from '@domkrat/core/organisations/schemas';
import { updateOrganisationSchema } from '@domkrat/core/organisations/settingsSchemas';
import { defineWriteRoute } from '../../http/defineRoute';
import { getOrganisation } from '../../database/organisationQueries';
import { updateOrganisation } from './updateOrganisation';

export const organisationRoutes = [
  defineWriteRoute({
    method: 'patch',
    path: '/organisation',
    summary: "Change the organisation's settings",
    permission: 'settings.manage',
    body: updateOrganisationSchema,
    response: organisationSchema,
    write: (context, { body }) => updateOrganisation(context, body.changed_fields),
    read: (context, orgId) => getOrganisation(context.database, orgId),
  }),
];
