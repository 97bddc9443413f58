import { z } from 'zod';
import { loadTenantContext } from '../../../database/organisationQueries';
import { areSecretsEqual } from '../../../encryption';
import { AuthenticationError, RequestError } from '../../../errors';
import { definePublicRoute } from '../../../http/defineRoute';
import {
  calculateWebhookSignature,
  parseWebhookEvents,
} from '../../../integrations/whatsapp/webhookPayload';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { findWhatsAppSettings } from '../../messages/messengerSettings';
import { reportIntegrationStatus } from '../../organisations/integrations';
import { applyWebhookEvents } from './applyWebhookEvents';

const handshakeQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string().max(200),
});

export const whatsappWebhookRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/webhooks/whatsapp/:org_id',
    summary: "Answer Meta's webhook verification request",
    query: handshakeQuerySchema,
    envelope: 'none',
    async respond(services, { params, query, response }) {
      const settings = await findWhatsAppSettings(await loadTenantContext(services, params.org_id));
      if (!settings || !areSecretsEqual(query['hub.verify_token'], settings.verify_token)) {
        throw new AuthenticationError('unauthenticated', 'hub.verify_token does not match');
      }

      response.type('text').send(query['hub.challenge']);
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/webhooks/whatsapp/:org_id',
    summary: 'Receive WhatsApp statuses and replies, signed in X-Hub-Signature-256',
    envelope: 'none',
    bodyFormats: ['raw'],
    async respond(services, { params, request, response }) {
      const rawBody = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      const signature = request.get('X-Hub-Signature-256') ?? '';
      const context = await loadTenantContext(services, params.org_id);
      const settings = await findWhatsAppSettings(context);
      if (
        !settings ||
        !areSecretsEqual(signature, calculateWebhookSignature(rawBody, settings.app_secret))
      ) {
        throw new AuthenticationError(
          'unauthenticated',
          'X-Hub-Signature-256 does not match the body',
        );
      }

      const events = parseWebhookEvents(rawBody, settings.phone_number_id);
      if (!events) {
        throw new RequestError(
          400,
          'malformed_request',
          'The body is not a WhatsApp webhook payload',
        );
      }

      const accountFailure = await runTenantWrite(services, params.org_id, (writeContext) =>
        applyWebhookEvents(writeContext, events),
      );
      if (accountFailure) {
        await reportIntegrationStatus(context, 'whatsapp', accountFailure);
      }
      response.json({});
    },
  }),
];
