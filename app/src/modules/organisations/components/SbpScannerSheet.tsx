import { sbpLinkSchema } from '@domkrat/core/organisations/settingsSchemas';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { ScannerFrame, Sheet, Text } from '../../../ui';

interface Props {
  /** Called only with a valid SBP link. */
  onScanned: (link: string) => void;
  onClose: () => void;
}

export function SbpScannerSheet({ onScanned, onClose }: Props): ReactNode {
  const { BarcodeScannerView } = useDevice().camera;
  const [scanError, setScanError] = useState<string>();

  function handleFrame(barcodes: string[]): void {
    for (const barcode of barcodes) {
      const result = sbpLinkSchema.safeParse(barcode);
      if (result.success) {
        onScanned(result.data);
        return;
      }
      setScanError(result.error.issues[0]?.message);
    }
  }

  return (
    <Sheet title="QR-код СБП" onClose={onClose}>
      <ScannerFrame
        height={280}
        deniedMessage="Вставьте ссылку из личного кабинета банка или разрешите доступ в настройках телефона."
        hint={
          <Text color={scanError ? 'error' : 'secondary'} align="center" aria-live="polite">
            {scanError ?? 'Наведите камеру на табличку с QR-кодом'}
          </Text>
        }
      >
        <BarcodeScannerView isActive isTorchOn={false} onBarcodesDetected={handleFrame} />
      </ScannerFrame>
    </Sheet>
  );
}
