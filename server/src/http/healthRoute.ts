import { z } from 'zod';
import { definePublicRoute } from './defineRoute';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server reaches its database',
  envelope: 'data',
  response: z.object({ status: z.literal('ok') }),
  async respond(services, { response }) {
    await services.pool.query('select 1');
    response.json({ data: { status: 'ok' } });
  },
});
