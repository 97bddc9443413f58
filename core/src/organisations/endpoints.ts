import type { Endpoints } from '../api/endpoint';
import { organisationSchema } from './schemas';
import { updateOrganisationSchema } from './settingsSchemas';

export const organisationEndpoints = {
  updateOrganisation: {
    method: 'patch',
    path: '/organisation',
    envelope: 'write',
    body: updateOrganisationSchema,
    response: organisationSchema,
  },
} as const satisfies Endpoints;
