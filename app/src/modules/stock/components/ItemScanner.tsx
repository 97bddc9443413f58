import type { Item } from '@domkrat/core/stock/schemas';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';
import { useRows } from '../../../sync/useCache';
import { findItemByBarcode } from '../model/barcodes';
import { ArchivedItemNotice } from './ArchivedItemNotice';
import { BarcodeScanner } from './BarcodeScanner';
import { UnknownBarcodeNotice, type BarcodeSheetName } from './UnknownBarcodeNotice';

const VIBRATION_MS = 40;

interface Props {
  onItemScanned: (item: Item) => unknown;
  isActive?: boolean;
}

/** Turns scanned codes into items, and offers to restore, create or choose one for an unknown code. */
export function ItemScanner({ onItemScanned, isActive }: Props): ReactNode {
  const items = useRows('items');
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<BarcodeSheetName | null>(null);
  const archivedItem = findItemByBarcode(items, unknownBarcode ?? '', { archived: true });

  function acceptItem(item: Item): void {
    setUnknownBarcode(null);
    setOpenSheet(null);
    Vibration.vibrate(VIBRATION_MS);
    AccessibilityInfo.announceForAccessibility(item.name);
    onItemScanned(item);
  }

  function handleBarcode(barcode: string): void {
    // The camera keeps running under a sheet, so a code that stays in view is not counted twice.
    if (openSheet) return;

    const item = findItemByBarcode(items, barcode);
    if (item) {
      acceptItem(item);
    } else {
      setUnknownBarcode(barcode);
    }
  }

  return (
    <>
      <BarcodeScanner isActive={isActive} onBarcode={handleBarcode} />
      {archivedItem && <ArchivedItemNotice item={archivedItem} onRestored={acceptItem} />}
      {unknownBarcode !== null && !archivedItem && (
        <UnknownBarcodeNotice
          barcode={unknownBarcode}
          openSheet={openSheet}
          onSheetChange={setOpenSheet}
          onResolved={acceptItem}
        />
      )}
    </>
  );
}
