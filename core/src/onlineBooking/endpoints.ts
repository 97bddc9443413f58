import type { Endpoints } from '../api/endpoint';
import {
  confirmedBookingSchema,
  onlineBookingSettingsSchema,
  saveOnlineBookingSchema,
} from './schemas';

export const onlineBookingEndpoints = {
  getSettings: {
    method: 'get',
    path: '/online-booking',
    envelope: 'data',
    response: onlineBookingSettingsSchema,
  },
  saveSettings: {
    method: 'put',
    path: '/online-booking',
    envelope: 'write',
    body: saveOnlineBookingSchema,
    response: onlineBookingSettingsSchema,
  },
  confirmRequest: {
    method: 'post',
    path: '/bookings/:id/confirm',
    envelope: 'write',
    response: confirmedBookingSchema,
  },
} as const satisfies Endpoints;
