import type { Item } from '@domkrat/core/stock/schemas';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { findItemByBarcode, type Scan } from '../model/barcodes';
import { ArchivedItemNotice } from './ArchivedItemNotice';
import { BarcodeScanner } from './BarcodeScanner';
import { RefusedCodeNotice } from './RefusedCodeNotice';
import { signalScan } from './signalScan';
import { UnknownBarcodeNotice, type BarcodeSheetName } from './UnknownBarcodeNotice';

export interface ItemScanHandlers {
  onItemScanned: (item: Item, markingCode: string | null) => unknown;
  /** Returns the message that refuses a code. Without it, a marking code only identifies the item. */
  checkMarkingCode?: (item: Item, markingCode: string) => string | null;
}

interface Props extends ItemScanHandlers {
  isActive?: boolean;
  isCompact?: boolean;
}

/** Turns scanned codes into items, and offers to restore, create or choose one for an unknown code. */
export function ItemScanner({ onItemScanned, checkMarkingCode, ...cameraProps }: Props): ReactNode {
  const items = useRows('items');
  const [unknownScan, setUnknownScan] = useState<Scan | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<BarcodeSheetName | null>(null);
  const archivedItem = findItemByBarcode(items, unknownScan?.barcode ?? '', { archived: true });

  function acceptItem(item: Item, { markingCode }: Scan): void {
    const message = markingCode && checkMarkingCode ? checkMarkingCode(item, markingCode) : null;
    setUnknownScan(null);
    setOpenSheet(null);
    setRefusal(message);

    if (message === null) {
      signalScan(item.name);
      onItemScanned(item, markingCode);
    }
  }

  function handleScan(scan: Scan): void {
    if (cameraProps.isActive === false || openSheet || (scan.isSameUnit && !checkMarkingCode))
      return;

    const item = findItemByBarcode(items, scan.barcode);
    if (item) {
      acceptItem(item, scan);
    } else {
      setRefusal(null);
      setUnknownScan(scan);
    }
  }

  return (
    <>
      <BarcodeScanner {...cameraProps} onScan={handleScan} />
      <RefusedCodeNotice message={refusal} />
      {unknownScan && archivedItem && (
        <ArchivedItemNotice
          item={archivedItem}
          onRestored={(item) => acceptItem(item, unknownScan)}
        />
      )}
      {unknownScan && !archivedItem && (
        <UnknownBarcodeNotice
          barcode={unknownScan.barcode}
          openSheet={openSheet}
          onSheetChange={setOpenSheet}
          onResolved={(item) => acceptItem(item, unknownScan)}
        />
      )}
    </>
  );
}
