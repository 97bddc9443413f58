import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import {
  refreshTokensSchema,
  requestCodeSchema,
  sessionTokensSchema,
  signInTokensSchema,
  switchOrganisationSchema,
  verifyCodeSchema,
} from './schemas';

export const authEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/request-code',
    envelope: 'data',
    body: requestCodeSchema,
    response: z.object({ request_id: z.string() }),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    envelope: 'data',
    body: verifyCodeSchema,
    response: signInTokensSchema,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    envelope: 'data',
    body: refreshTokensSchema,
    response: sessionTokensSchema,
  },
  switchOrganisation: {
    method: 'post',
    path: '/auth/switch-organisation',
    envelope: 'data',
    body: switchOrganisationSchema,
    response: sessionTokensSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    envelope: 'write',
    response: z.null(),
  },
} as const satisfies Endpoints;
