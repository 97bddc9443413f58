import { authEndpoints } from '@domkrat/core/auth/endpoints';
import { notificationEndpoints } from '@domkrat/core/notifications/endpoints';
import { defineProtectedRoute, definePublicRoute, defineWriteRoute } from '../../http/defineRoute';
import { deleteSignIn, getSignIn } from './deviceSessions';
import { refreshTokens } from './refreshTokens';
import { registerPushToken } from './registerPushToken';
import { requestCode } from './requestCode';
import { switchOrganisation } from './switchOrganisation';
import { verifyCode } from './verifyCode';

export const authRoutes = [
  definePublicRoute({
    ...authEndpoints.requestCode,
    summary: 'Send a sign-in code to a phone or an email',
    async respond(services, { body, request, response }) {
      const request_id = await requestCode(services, body, request.ip ?? '');
      response.json({ data: { request_id } });
    },
  }),

  definePublicRoute({
    ...authEndpoints.verifyCode,
    summary: 'Exchange a sign-in code for tokens',
    async respond(services, { body, request, response }) {
      response.json({ data: await verifyCode(services, body, request.ip ?? '') });
    },
  }),

  definePublicRoute({
    ...authEndpoints.refreshTokens,
    summary: 'Exchange a refresh token for new tokens',
    async respond(services, { body, request, response }) {
      response.json({ data: await refreshTokens(services, body.refresh_token, request.ip ?? '') });
    },
  }),

  defineProtectedRoute({
    ...authEndpoints.switchOrganisation,
    summary: 'Get tokens for another organisation of the verified login',
    permission: 'authenticated',
    async respond(context, { body, response }) {
      response.json({ data: await switchOrganisation(context, body.org_id) });
    },
  }),

  defineWriteRoute({
    ...authEndpoints.signOut,
    summary: 'Revoke the tokens of this device in every organisation',
    permission: 'authenticated',
    async write(context) {
      const signIn = await getSignIn(context);
      await deleteSignIn(context.database, signIn.id);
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
