import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';

const dispatcherLinkSchema = z
  .object({
    /** Null while the client has no link. */
    url: z.string().nullable(),
  })
  .meta({ id: 'DispatcherLink' });
export type DispatcherLink = z.output<typeof dispatcherLinkSchema>;

export const dispatcherEndpoints = {
  getDispatcherLink: {
    method: 'get',
    path: '/clients/:id/dispatcher-link',
    envelope: 'data',
    response: dispatcherLinkSchema,
  },
  issueDispatcherLink: {
    method: 'post',
    path: '/clients/:id/dispatcher-link',
    envelope: 'write',
    response: dispatcherLinkSchema,
  },
  revokeDispatcherLink: {
    method: 'delete',
    path: '/clients/:id/dispatcher-link',
    envelope: 'write',
    response: dispatcherLinkSchema,
  },
} as const satisfies Endpoints;
