import { APP_VERSION } from '@domkrat/app/api/appVersion';
import type { DeviceAdapters } from '@domkrat/app/device/deviceAdapters';
import { sessionTokensSchema } from '@domkrat/core/auth/schemas';
import { fakeCamera } from './fakeCamera';
import { FakeDatePicker, FakeTimePicker } from './fakeDateTimePickers';
import { fakeFiles, fakePickers } from './fakeFiles';
import { fakeWidgets } from './fakeWidgets';

const TOKENS_KEY = 'tokens';
const DEVICE_TOKEN_KEY_PREFIX = 'device-token:';

export const fakeDeviceAdapters: DeviceAdapters = {
  tokenStorage: {
    readTokens: () =>
      Promise.resolve(
        sessionTokensSchema
          .nullable()
          .parse(JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null')),
      ),
    writeTokens: (tokens) =>
      Promise.resolve(localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))),
    clearTokens: () => Promise.resolve(localStorage.removeItem(TOKENS_KEY)),
    readDeviceToken: (login) =>
      Promise.resolve(localStorage.getItem(DEVICE_TOKEN_KEY_PREFIX + login) ?? undefined),
    writeDeviceToken: (login, deviceToken) =>
      Promise.resolve(localStorage.setItem(DEVICE_TOKEN_KEY_PREFIX + login, deviceToken)),
  },
  camera: fakeCamera,
  pickers: fakePickers,
  files: fakeFiles,
  widgets: fakeWidgets,
  DatePicker: FakeDatePicker,
  TimePicker: FakeTimePicker,
  getDeviceDetails: () =>
    Promise.resolve({
      name: 'Браузер',
      appVersion: APP_VERSION,
      platform: 'preview',
      installationId: 'preview',
    }),
  openUrl: (url) => Promise.resolve(console.info(`Opened URL: ${url}`)),
  recordError: (error) => console.error(error),
};
