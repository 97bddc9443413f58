import type { Item } from '@domkrat/core/stock/schemas';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '../../../ui';
import { BarcodeScannerSheet } from '../../stock/components/BarcodeScannerSheet';
import { ItemPickerSheet } from '../../stock/components/ItemPickerSheet';

interface Props {
  onPick: (item: Item) => unknown;
  onScan: (item: Item) => unknown;
}

export function AddItemButtons({ onPick, onScan }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);

  function pickItem(item: Item): void {
    onPick(item);
    setOpenSheet(null);
  }

  return (
    <>
      <Row>
        <Button
          fill
          label="Товар"
          accessibilityLabel="Добавить товар"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => setOpenSheet('picker')}
        />
        <Button
          fill
          label="Сканер"
          variant="outlined"
          icon={BarcodeIcon}
          onPress={() => setOpenSheet('scanner')}
        />
      </Row>
      {openSheet === 'picker' && (
        <ItemPickerSheet onSelect={pickItem} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'scanner' && (
        <BarcodeScannerSheet onItemScanned={onScan} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
