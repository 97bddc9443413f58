import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import {
  refreshTokensSchema,
  requestCodeSchema,
  sessionTokensSchema,
  verifyCodeSchema,
} from './schemas';

export const authEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/request-code',
    envelope: 'data',
    body: requestCodeSchema,
    response: z.null(),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    envelope: 'data',
    body: verifyCodeSchema,
    response: sessionTokensSchema,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    envelope: 'data',
    body: refreshTokensSchema,
    response: sessionTokensSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    envelope: 'write',
    response: z.null(),
  },
} as const satisfies Endpoints;
