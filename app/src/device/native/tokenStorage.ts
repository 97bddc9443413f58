import { sessionTokensSchema } from '@domkrat/core/auth/schemas';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../deviceAdapters';

const SESSION_SERVICE = 'ru.domkrat.app.session';
const DEVICE_SERVICE_PREFIX = 'ru.domkrat.app.device.';

async function readSecret(service: string): Promise<string | undefined> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : undefined;
}

async function writeSecret(service: string, username: string, secret: string): Promise<void> {
  const result = await setGenericPassword(username, secret, {
    service,
    // A refresh can finish after the phone locks, and a backup must not copy the session.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain did not store the item of service ${service}`);
  }
}

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const json = await readSecret(SESSION_SERVICE);
    return json ? sessionTokensSchema.parse(JSON.parse(json)) : null;
  },

  writeTokens: (tokens) => writeSecret(SESSION_SERVICE, tokens.employee_id, JSON.stringify(tokens)),

  async clearTokens() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  readDeviceToken: (login) => readSecret(DEVICE_SERVICE_PREFIX + login),

  writeDeviceToken: (login, deviceToken) =>
    writeSecret(DEVICE_SERVICE_PREFIX + login, login, deviceToken),
};
