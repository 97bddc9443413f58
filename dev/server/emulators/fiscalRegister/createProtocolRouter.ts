import express, { Router, type Response } from 'express';
import { z } from 'zod';
import { runOperation } from './deviceCommands';
import { DeviceError } from './DeviceError';
import type { EmulatedRegister } from './EmulatedRegister';

const requestBodySchema = z.object({
  uuid: z.string().min(1),
  request: z.array(z.looseObject({ type: z.string() })).min(1),
});

function sendError(response: Response, status: number, description: string): void {
  response.status(status).json({ error: { code: 505, description } });
}

/** Serves `/api/v2` of ATOL Web Requests. `credentials` is `user:password`. */
export function createProtocolRouter(register: EmulatedRegister, credentials: string): Router {
  const router = Router().use(express.json({ limit: '1mb' }));
  const expectedAuthorization = `Basic ${Buffer.from(credentials).toString('base64')}`;

  function getQueueStatus(): object {
    const { queueLength, blockedUuid } = register;
    return { number: queueLength, isBlocked: !!blockedUuid, blockedUUID: blockedUuid ?? '' };
  }

  router.use((request, response, next) => {
    if (register.mode === 'unreachable') {
      request.socket.destroy();
    } else if (request.get('Authorization') !== expectedAuthorization) {
      sendError(response, 401, 'Пользователь не авторизован');
    } else {
      next();
    }
  });

  router.post('/requests', (request, response) => {
    const { data: body } = requestBodySchema.safeParse(request.body);

    if (!body) {
      sendError(response, 400, 'Ошибка парсинга запроса');
    } else if (!register.addRequest(body.uuid, body.request)) {
      sendError(response, 409, `Задание с UUID [${body.uuid}] уже есть`);
    } else if (register.mode === 'response_lost') {
      request.socket.destroy();
    } else {
      response.status(201).json({ uuid: body.uuid, ...getQueueStatus() });
    }
  });

  router.param('uuid', (_request, response, next, uuid: string) => {
    if (register.findResults(uuid)) {
      next();
    } else {
      sendError(response, 404, `Задание с UUID [${uuid}] не найдено`);
    }
  });

  router.get('/requests/:uuid', (request, response) => {
    response.json({ results: register.findResults(request.params.uuid) });
  });

  router.delete('/requests/:uuid', (request, response) => {
    if (register.cancelRequest(request.params.uuid)) {
      response.json({});
    } else {
      sendError(response, 409, 'Задание уже выполняется или завершено');
    }
  });

  router.get('/getRequestsQueueStatus', (_request, response) => {
    response.json(getQueueStatus());
  });

  router.post('/operations/:name', (request, response) => {
    const result = runOperation(register.device, request.params.name);

    if (!result) {
      sendError(response, 404, 'Операция не найдена');
    } else if (register.blockedUuid) {
      response.status(420).json({ error: new DeviceError(2).body });
    } else {
      response.json(result);
    }
  });

  return router;
}
