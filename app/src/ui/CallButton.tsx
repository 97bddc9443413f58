import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { showToast } from '../stores/toastStore';
import { IconButton } from './IconButton';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { openUrl } = useDevice();

  function openDialler(): Promise<void> {
    return openUrl(`tel:${phone}`).catch(() =>
      showToast('error', 'С этого устройства нельзя позвонить.'),
    );
  }

  return <IconButton icon={PhoneIcon} tone="brand" label="Позвонить" onPress={openDialler} />;
}
