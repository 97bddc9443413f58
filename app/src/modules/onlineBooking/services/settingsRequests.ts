import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { onlineBookingEndpoints } from '@domkrat/core/onlineBooking/endpoints';
import type {
  OnlineBookingSettings,
  SaveOnlineBookingInput,
} from '@domkrat/core/onlineBooking/schemas';

export function buildGetSettingsRequest(): ReadRequest<OnlineBookingSettings> {
  return buildRequest(onlineBookingEndpoints.getSettings, {});
}

export function buildSaveSettingsRequest(
  body: SaveOnlineBookingInput,
): WriteRequest<OnlineBookingSettings> {
  return buildRequest(onlineBookingEndpoints.saveSettings, { body });
}
