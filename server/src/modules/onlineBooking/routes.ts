import { onlineBookingEndpoints } from '@domkrat/core/onlineBooking/endpoints';
import { getOnlineBookingSettings } from '../../database/onlineBookingQueries';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { confirmRequest } from './confirmRequest';
import { declineRequest } from './declineRequest';
import { getAnsweredRequest } from './queries';
import { saveOnlineBookingSettings } from './saveSettings';

export const onlineBookingRoutes = [
  defineReadRoute({
    ...onlineBookingEndpoints.getSettings,
    summary: 'Get the settings and the URL of the online booking page',
    permission: 'settings.manage',
    read: getOnlineBookingSettings,
  }),

  defineWriteRoute({
    ...onlineBookingEndpoints.saveSettings,
    summary: 'Enable or disable online booking and set its services',
    permission: 'settings.manage',
    write: (context, { body }) => saveOnlineBookingSettings(context, body),
    read: getOnlineBookingSettings,
  }),

  defineWriteRoute({
    ...onlineBookingEndpoints.confirmRequest,
    summary: 'Confirm an online request, link or create its client and send the confirmation',
    permission: 'schedule.edit',
    write: (context, { params }) => confirmRequest(context, params.id),
    read: getAnsweredRequest,
  }),

  defineWriteRoute({
    ...onlineBookingEndpoints.declineRequest,
    summary: 'Decline an online request and send the answer to a known client',
    permission: 'schedule.edit',
    write: (context, { params }) => declineRequest(context, params.id),
    read: getAnsweredRequest,
  }),
];
