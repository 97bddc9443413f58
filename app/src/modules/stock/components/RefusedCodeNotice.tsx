import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';

export function RefusedCodeNotice({ message }: { message: string | null }): ReactNode {
  return (
    message !== null && (
      <Notice tone="error" icon={QrCodeIcon} title="Код не принят" message={message} />
    )
  );
}
