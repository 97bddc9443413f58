import {
  refreshTokensSchema,
  requestCodeSchema,
  sessionTokensSchema,
  verifyCodeSchema,
} from '@domkrat/core/auth/schemas';
import { z } from 'zod';
import { matchRow } from '../../database/conditions';
import { definePublicRoute, defineWriteRoute } from '../../http/defineRoute';
import { refreshTokens } from './refreshTokens';
import { requestCode } from './requestCode';
import { deviceSessions } from '../../database/schema/auth';
import { verifyCode } from './verifyCode';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Send a sign-in code to a phone or an email',
    body: requestCodeSchema,
    envelope: 'data',
    response: z.null(),
    async respond(services, { body, request, response }) {
      await requestCode(services, body.login, request.ip ?? '');
      response.json({ data: null });
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    body: verifyCodeSchema,
    envelope: 'data',
    response: sessionTokensSchema,
    async respond(services, { body, response }) {
      response.json({ data: await verifyCode(services, body) });
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokensSchema,
    envelope: 'data',
    response: sessionTokensSchema,
    async respond(services, { body, response }) {
      response.json({ data: await refreshTokens(services, body.refresh_token) });
    },
  }),

  defineWriteRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the tokens of this device',
    permission: 'authenticated',
    response: z.null(),
    async write(context) {
      await context.database
        .delete(deviceSessions)
        .where(matchRow(context, deviceSessions, context.sessionId));
      return context.sessionId;
    },
    read: () => null,
  }),
];
