import { sessionTokensSchema } from '@domkrat/core/auth/schemas';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../deviceAdapters';

const KEYCHAIN_SERVICE = 'ru.domkrat.app.session';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? sessionTokensSchema.parse(JSON.parse(credentials.password)) : null;
  },

  async writeTokens(tokens) {
    const result = await setGenericPassword(tokens.employee_id, JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      // A refresh can finish after the phone locks, and a backup must not copy the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item of service ${KEYCHAIN_SERVICE}`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
