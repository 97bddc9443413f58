import { Linking } from 'react-native';
import type { DeviceAdapters } from '../deviceAdapters';
import { camera } from './camera';
import { DatePicker, TimePicker } from './dateTimePickers';
import { files } from './files';
import { getDeviceDetails } from './getDeviceDetails';
import { pickers } from './pickers';
import { tokenStorage } from './tokenStorage';
import { widgets } from './widgets';

export function createNativeAdapters(recordError: DeviceAdapters['recordError']): DeviceAdapters {
  return {
    tokenStorage,
    camera,
    pickers,
    files,
    widgets,
    DatePicker,
    TimePicker,
    getDeviceDetails,
    openUrl: (url) => Linking.openURL(url),
    recordError,
  };
}
