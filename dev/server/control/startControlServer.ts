import { loginSchema } from '@domkrat/core/auth/schemas';
import { idSchema, instantSchema } from '@domkrat/core/common/fieldSchemas';
import { isValidTimeZone } from '@domkrat/core/common/localTime';
import { ROLE_LABELS, ROLES } from '@domkrat/core/employees/permissions';
import { NotFoundError } from '@domkrat/server/errors';
import { createErrorHandler } from '@domkrat/server/http/errorHandler';
import { parseValue } from '@domkrat/server/http/requestInput';
import express from 'express';
import { z } from 'zod';
import { createDevOrganisation } from '../createDevOrganisation';
import { canRecreateDemo, DEMO_STATUS_MESSAGES } from '../demo/demoStatus';
import { getDemoStatus, recreateDemoShop } from '../demo/prepareOrganisations';
import type { Emulator } from '../emulators/emulator';
import { startLoopbackServer, type LoopbackServer } from '../loopbackServer';
import { printPdf } from '../printPdf';
import { allowPreviewOrigin, type DevServer } from '../startDevServer';
import { getDemoShopLogins, getEmptyShopLogins } from '../testLogins';
import { buildSampleBankStatement } from './buildSampleBankStatement';
import { buildSampleDeliveryNote } from './buildSampleDeliveryNote';
import { renderControlPage } from './renderControlPage';

const organisationBodySchema = z.object({
  time_zone: z.string().refine(isValidTimeZone).optional(),
});
const pdfBodySchema = z.object({ markup: z.string() });
const clockBodySchema = z.object({ now: instantSchema });

function listLogins(getLogins: typeof getDemoShopLogins): object[] {
  return ROLES.map((role) => ({ role, role_label: ROLE_LABELS[role], ...getLogins(role) }));
}

/** Serves the API and the page that inspect and control the stand-ins. */
export function startControlServer(server: DevServer, port?: number): Promise<LoopbackServer> {
  const app = express().use(allowPreviewOrigin, express.json({ limit: '20mb' }));

  app.get('/', async (_request, response) => {
    response.send((await renderControlPage(server)).markup);
  });

  app.post('/organisations', async (request, response) => {
    const options = parseValue(organisationBodySchema, request.body ?? {}, 'body');
    response.json(await createDevOrganisation(server, options));
  });

  app.get('/organisations/:id/delivery-note.xlsx', async (request, response) => {
    const orgId = parseValue(idSchema, request.params.id, 'id');
    response.attachment('УПД.xlsx').send(await buildSampleDeliveryNote(server, orgId));
  });

  app.get('/organisations/:id/bank-statement.txt', async (request, response) => {
    const orgId = parseValue(idSchema, request.params.id, 'id');
    response.attachment('kl_to_1c.txt').send(await buildSampleBankStatement(server, orgId));
  });

  app.post('/demo-shop', async (_request, response) => {
    const status = await getDemoStatus(server);
    if (!canRecreateDemo(status)) {
      response.status(409).json({ error: { message: DEMO_STATUS_MESSAGES[status] } });
      return;
    }

    await recreateDemoShop(server);
    response.json({ status: await getDemoStatus(server) });
  });

  app.get('/verification-codes', (request, response) => {
    const login = parseValue(loginSchema, request.query.login, 'login');
    const code = server.verificationCodes.get(login);
    if (!code) {
      throw new NotFoundError('Verification code for login', login);
    }
    response.json({ code });
  });

  app.get('/test-logins', async (_request, response) => {
    response.json({
      shops: [
        { name: 'Demo shop', logins: listLogins(getDemoShopLogins) },
        { name: 'Empty shop', logins: listLogins(getEmptyShopLogins) },
      ],
      demo_status: await getDemoStatus(server),
      latest_code: [...server.verificationCodes.values()].at(-1) ?? null,
    });
  });

  app.put('/clock', async (request, response) => {
    const { now } = parseValue(clockBodySchema, request.body, 'body');
    await server.setTime(now);
    response.json({ now });
  });

  app.post('/pdf', async (request, response) => {
    const { markup } = parseValue(pdfBodySchema, request.body, 'body');
    response.type('pdf').send(await printPdf(markup));
  });

  for (const emulator of Object.values<Emulator>(server.emulators)) {
    app.use(emulator.controlRouter);
  }
  app.use(createErrorHandler(server.services));

  return startLoopbackServer(app, port);
}
