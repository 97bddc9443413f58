import ipaddr from 'ipaddr.js';
import { areSecretsEqual, generateToken, hashText, signText } from '../../encryption';
import type { Services } from '../../services';

/** The subject of the sign-in limits. */
export interface Requester {
  key: string;
  /** Set when the request has the `device_token` of an earlier sign-in with its login. */
  deviceToken?: string;
}

function buildDeviceToken(services: Services, login: string, deviceId: string): string {
  return `${deviceId}.${signText(`device ${login} ${deviceId}`, services.settings.secretKey)}`;
}

export function issueDeviceToken(services: Services, login: string): string {
  return buildDeviceToken(services, login, generateToken());
}

/** A subscriber controls a whole IPv6 /64, so its addresses have one key. */
export function getAddressKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return hashText(clientAddress);
  }
  return hashText(ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.'));
}

export function identifyRequester(
  services: Services,
  { login, device_token: deviceToken = '' }: { login: string; device_token?: string },
  clientAddress: string,
): Requester {
  const [deviceId = ''] = deviceToken.split('.');

  return areSecretsEqual(deviceToken, buildDeviceToken(services, login, deviceId))
    ? { key: hashText(deviceToken), deviceToken }
    : { key: getAddressKey(clientAddress) };
}
