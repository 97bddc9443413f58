import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useDialler } from '../device/useDialler';
import { IconButton } from './IconButton';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const openDialler = useDialler();

  return (
    <IconButton
      icon={PhoneIcon}
      tone="brand"
      label="Позвонить"
      onPress={() => openDialler(phone)}
    />
  );
}
