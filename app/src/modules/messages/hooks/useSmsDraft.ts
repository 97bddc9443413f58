import { Platform } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { showToast } from '../../../stores/toastStore';

const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** Returns a function that opens the phone's SMS app with `text` filled in. */
export function useSmsDraft(): (phone: string, text: string) => Promise<void> {
  const { openUrl } = useDevice();

  return (phone, text) =>
    openUrl(`sms:${phone}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(text)}`).catch(() =>
      showToast('error', 'С этого устройства нельзя отправить SMS.'),
    );
}
