import { showToast } from '../stores/toastStore';
import { useDevice } from './DeviceContext';

/** Returns the function that opens the system's dialler. It reports its own failure. */
export function useDialler(): (phone: string) => Promise<void> {
  const { openUrl } = useDevice();

  return (phone) =>
    openUrl(`tel:${phone}`).catch(() => showToast('error', 'С этого устройства нельзя позвонить.'));
}
