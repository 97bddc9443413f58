import type { Item } from '@domkrat/core/stock/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { Button, Notice, Sheet } from '../../../ui';
import { ItemScanner, type ItemScanHandlers } from './ItemScanner';

interface Props extends ItemScanHandlers {
  /** Replaces the confirmation of the last scan. */
  renderLastScan?: (itemId: string) => ReactNode;
  onClose: () => void;
}

/** The sheet stays open after a scan, until the user or the parent closes it. */
export function BarcodeScannerSheet({
  onItemScanned,
  checkMarkingCode,
  renderLastScan,
  onClose,
}: Props): ReactNode {
  const [scannedItems, setScannedItems] = useState<Item[]>([]);
  const lastItem = scannedItems.at(-1);
  const scanCount = scannedItems.filter(({ id }) => id === lastItem?.id).length;

  function recordScan(item: Item, markingCode: string | null): void {
    setScannedItems((previousItems) => [...previousItems, item]);
    onItemScanned(item, markingCode);
  }

  return (
    <Sheet
      title="Сканер"
      onClose={onClose}
      footer={<Button label="Готово" size="large" onPress={onClose} />}
    >
      <ItemScanner onItemScanned={recordScan} checkMarkingCode={checkMarkingCode} />
      {lastItem &&
        (renderLastScan?.(lastItem.id) ?? (
          <Notice
            tone="success"
            icon={CheckCircleIcon}
            title={lastItem.name}
            value={`× ${scanCount}`}
          />
        ))}
    </Sheet>
  );
}
