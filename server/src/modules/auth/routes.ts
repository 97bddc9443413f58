import { authEndpoints } from '@domkrat/core/auth/endpoints';
import { notificationEndpoints } from '@domkrat/core/notifications/endpoints';
import { defineProtectedRoute, definePublicRoute, defineWriteRoute } from '../../http/defineRoute';
import { deleteDeviceSession } from './deviceSessions';
import { refreshTokens } from './refreshTokens';
import { registerPushToken } from './registerPushToken';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const authRoutes = [
  definePublicRoute({
    ...authEndpoints.requestCode,
    summary: 'Send a sign-in code to a phone or an email',
    async respond(services, { body, request, response }) {
      await requestCode(services, body.login, request.ip ?? '');
      response.json({ data: null });
    },
  }),

  definePublicRoute({
    ...authEndpoints.verifyCode,
    summary: 'Exchange a sign-in code for tokens',
    async respond(services, { body, response }) {
      response.json({ data: await verifyCode(services, body) });
    },
  }),

  definePublicRoute({
    ...authEndpoints.refreshTokens,
    summary: 'Exchange a refresh token for new tokens',
    async respond(services, { body, response }) {
      response.json({ data: await refreshTokens(services, body.refresh_token) });
    },
  }),

  defineWriteRoute({
    ...authEndpoints.signOut,
    summary: 'Revoke the tokens of this device',
    permission: 'authenticated',
    async write(context) {
      await deleteDeviceSession(context, context.employee.id, context.sessionId);
      return context.sessionId;
    },
    read: () => null,
  }),

  defineProtectedRoute({
    ...notificationEndpoints.registerPushToken,
    summary: 'Register this device with the push gateway',
    permission: 'authenticated',
    async respond(context, { body, response }) {
      await registerPushToken(context, body);
      response.json({ data: null });
    },
  }),
];
