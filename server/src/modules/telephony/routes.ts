import { telephonyEndpoints } from '@domkrat/core/telephony/endpoints';
import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { loadTenantContext } from '../../database/organisationQueries';
import { defineListRoute, definePublicRoute, defineWriteRoute } from '../../http/defineRoute';
import { reportIntegrationStatus } from '../organisations/integrations';
import { assertCrmToken } from './crmToken';
import { pbxRequestSchema } from './pbxRequests';
import { listCalls } from './queries';
import { getVisibleCall, redactCalls } from './redactCalls';
import { runPbxCommand } from './runPbxCommand';
import { setCallReturned } from './setCallReturned';

export const telephonyRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/webhooks/telephony/:org_id',
    summary: 'Receive a PBX command, as a form or as JSON, authenticated by crm_token',
    body: pbxRequestSchema,
    envelope: 'none',
    bodyFormats: ['form', 'json'],
    async respond(services, { params, body, response }) {
      const context = await loadTenantContext(services, params.org_id);
      await assertCrmToken(context, body.crm_token);

      const reply = await runPbxCommand(context, body);
      await reportIntegrationStatus(context, 'telephony', null);
      response.json(reply);
    },
  }),

  defineListRoute({
    ...telephonyEndpoints.listCalls,
    summary: 'List calls, newest first',
    permission: CALL_PERMISSIONS,
    async list(context, { query }) {
      const page = await listCalls(context, query);
      return { ...page, data: await redactCalls(context, page.data) };
    },
  }),

  defineWriteRoute({
    ...telephonyEndpoints.setCallReturned,
    summary: 'Mark a missed call as returned, or remove the mark',
    permission: CALL_PERMISSIONS,
    write: (context, { params, body }) => setCallReturned(context, params.id, body.is_returned),
    read: getVisibleCall,
  }),
];
