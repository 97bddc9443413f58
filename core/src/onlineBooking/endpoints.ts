import type { Endpoints } from '../api/endpoint';
import {
  answeredRequestSchema,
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
    response: answeredRequestSchema,
  },
  declineRequest: {
    method: 'post',
    path: '/bookings/:id/decline',
    envelope: 'write',
    response: answeredRequestSchema,
  },
} as const satisfies Endpoints;
