import type { Item } from '@domkrat/core/stock/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { Button, Notice, Sheet } from '../../../ui';
import { ItemScanner } from './ItemScanner';

interface Props {
  /** Called for each scan. The sheet stays open until the user or the parent closes it. */
  onItemScanned: (item: Item) => unknown;
  /** Replaces the confirmation of the last scan. */
  renderLastScan?: (itemId: string) => ReactNode;
  onClose: () => void;
}

export function BarcodeScannerSheet({ onItemScanned, renderLastScan, onClose }: Props): ReactNode {
  const [scannedItems, setScannedItems] = useState<Item[]>([]);
  const lastItem = scannedItems.at(-1);
  const scanCount = scannedItems.filter(({ id }) => id === lastItem?.id).length;

  function recordScan(item: Item): void {
    setScannedItems((previousItems) => [...previousItems, item]);
    onItemScanned(item);
  }

  return (
    <Sheet
      title="Сканер"
      onClose={onClose}
      footer={<Button label="Готово" size="large" onPress={onClose} />}
    >
      <ItemScanner onItemScanned={recordScan} />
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
