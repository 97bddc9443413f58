import { Platform } from 'react-native';
import {
  getModel,
  getSystemName,
  getSystemVersion,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import type { DeviceDetails } from '../deviceAdapters';

export async function getDeviceDetails(): Promise<DeviceDetails> {
  return {
    name: `${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
    appVersion: getVersion(),
    platform: Platform.OS,
    installationId: await getUniqueId(),
  };
}
