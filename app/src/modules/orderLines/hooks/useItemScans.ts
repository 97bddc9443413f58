import type { Item } from '@domkrat/core/stock/schemas';
import { Mutex } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '../../../session/SessionContext';
import { useRow } from '../../../sync/useCache';
import { useOfflineWrite } from '../../../sync/useEnqueueOperation';
import { getItemEntry } from '../../catalogue/model/pickerEntry';
import { hasRoomForCode } from '../../orders/model/markedLines';
import { attachCodeOperation } from '../../orders/services/markingOperations';
import type { ItemScanHandlers } from '../../stock/components/ItemScanner';
import { useMarkingCodeCheck } from '../../stock/hooks/useMarkingCodeCheck';
import { useLinePicks } from './useLinePicks';

/** A scan adds a unit. A marking code first goes to a unit that is listed without one. */
export function useItemScans(orderId: string): ItemScanHandlers {
  const { sync } = useSession();
  const order = useRow('work_orders', orderId);
  const { addEntry } = useLinePicks(orderId);
  const attachCode = useOfflineWrite(attachCodeOperation);
  const checkCode = useMarkingCodeCheck();
  // One camera frame can hold several codes, and each must see the line of the previous one.
  const [mutex] = useState(() => new Mutex());

  async function addMarkedUnit(item: Item, marking_code: string): Promise<void> {
    const lines = sync.store.getState().tables.work_orders.get(orderId)?.lines ?? [];
    const itemLines = lines.filter(({ item_id }) => item_id === item.id);
    const line =
      itemLines.find(hasRoomForCode) ?? itemLines.find(({ price }) => price === item.price);

    if (line) {
      await attachCode({ orderId, lineId: line.id, marking_code });
    } else {
      const entry = getItemEntry(item);
      const markedLines = entry.lines.map((newLine) => ({
        ...newLine,
        marking_codes: [marking_code],
      }));
      await addEntry({ ...entry, lines: markedLines });
    }
  }

  return {
    checkMarkingCode: (item, code) => checkCode({ item, unit: item.unit, order }, code),
    async onItemScanned(item, markingCode) {
      await mutex.acquire();
      try {
        await (markingCode ? addMarkedUnit(item, markingCode) : addEntry(getItemEntry(item)));
      } finally {
        mutex.release();
      }
    },
  };
}
