import { syncEndpoints } from '@domkrat/core/sync/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { discardWrite, getWriteStatus } from '../../writes/writeStatus';

export const writeStatusRoutes = [
  defineReadRoute({
    ...syncEndpoints.getWriteStatus,
    summary: "Tell whether the caller's write with an idempotency key was applied",
    permission: 'authenticated',
    read: (context, { query }) => getWriteStatus(context, query.idempotency_key),
  }),

  defineWriteRoute({
    ...syncEndpoints.discardWrite,
    summary: "Prevent the caller's write from ever applying, unless it is already applied",
    permission: 'authenticated',
    write: (context, { body }) => discardWrite(context, body),
    read: getWriteStatus,
  }),
];
