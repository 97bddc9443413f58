import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { Notice, ScannerFrame, Sheet } from '../../../ui';
import { parseLabelLink } from '../model/labelLinks';

interface Props {
  onScanned: (tyreSetId: string) => void;
  onClose: () => void;
}

export function LabelScannerSheet({ onScanned, onClose }: Props): ReactNode {
  const { BarcodeScannerView } = useDevice().camera;
  const [hasUnknownCode, setHasUnknownCode] = useState(false);

  function handleFrame(codes: string[]): void {
    const [tyreSetId] = compact(codes.map(parseLabelLink));
    if (tyreSetId) {
      onScanned(tyreSetId);
    } else if (codes.length > 0) {
      setHasUnknownCode(true);
    }
  }

  return (
    <Sheet title="QR-код комплекта" onClose={onClose}>
      <ScannerFrame
        height={280}
        deniedMessage="Найдите комплект по номеру или разрешите доступ в настройках телефона."
      >
        <BarcodeScannerView isActive isTorchOn={false} onBarcodesDetected={handleFrame} />
      </ScannerFrame>
      {hasUnknownCode && (
        <Notice
          tone="warning"
          message="Это другой код. Наведите камеру на этикетку или квитанцию."
        />
      )}
    </Sheet>
  );
}
