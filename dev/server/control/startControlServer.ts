import { loginSchema } from '@domkrat/core/auth/schemas';
import { instantSchema } from '@domkrat/core/common/fieldSchemas';
import { isValidTimeZone } from '@domkrat/core/common/localTime';
import { NotFoundError } from '@domkrat/server/errors';
import { createErrorHandler } from '@domkrat/server/http/errorHandler';
import { parseValue } from '@domkrat/server/http/requestInput';
import express from 'express';
import { z } from 'zod';
import { createDevOrganisation } from '../createDevOrganisation';
import type { Emulator } from '../emulators/emulator';
import { startLoopbackServer, type LoopbackServer } from '../loopbackServer';
import { printPdf } from '../printPdf';
import { allowPreviewOrigin, type DevServer } from '../startDevServer';
import { renderControlPage } from './renderControlPage';

const organisationBodySchema = z.object({
  time_zone: z.string().refine(isValidTimeZone).optional(),
});
const pdfBodySchema = z.object({ markup: z.string() });
const clockBodySchema = z.object({ now: instantSchema });

/** Serves the API and the page that inspect and steer the stand-ins. */
export function startControlServer(server: DevServer, port?: number): Promise<LoopbackServer> {
  const app = express().use(allowPreviewOrigin, express.json({ limit: '20mb' }));

  app.get('/', async (_request, response) => {
    response.send((await renderControlPage(server)).markup);
  });

  app.post('/organisations', async (request, response) => {
    const options = parseValue(organisationBodySchema, request.body ?? {}, 'body');
    response.json(await createDevOrganisation(server, options));
  });

  app.get('/verification-codes', (request, response) => {
    const login = parseValue(loginSchema, request.query.login, 'login');
    const code = server.verificationCodes.get(login);
    if (!code) {
      throw new NotFoundError('Verification code for login', login);
    }
    response.json({ code });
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
  app.use(createErrorHandler(server.services.logger));

  return startLoopbackServer(app, port);
}
