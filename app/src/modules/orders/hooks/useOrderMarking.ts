import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { Mutex } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '../../../session/SessionContext';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  hasRoomForCode,
  listMarkedEntries,
  type MarkedEntry,
  type MarkingEditor,
} from '../model/markedLines';
import { findLine } from '../services/lineOperations';
import {
  attachCodeOperation,
  removeCodeOperation,
  setExemptionOperation,
} from '../services/markingOperations';

/** Omits the items, because marking one later demands nothing of a finished order. */
function listSoldEntries({ lines }: WorkOrder): MarkedEntry[] {
  return lines
    .filter((line) => line.marking_codes.length > 0 || line.marking_exempt_qty > 0)
    .map((line) => ({ line, item: undefined }));
}

export function useOrderMarking(order: WorkOrder): MarkingEditor {
  const { sync } = useSession();
  const items = useTable('items');
  const canScan = useHasPermission(['orders.edit', 'till.operate']);
  const enqueueOperation = useEnqueueOperation();
  const [mutex] = useState(() => new Mutex());
  const orderId = order.id;

  /** One camera frame can hold more codes than the line has units, so each is checked in turn. */
  async function attachCode({ id: lineId }: OrderLine, marking_code: string): Promise<void> {
    await mutex.acquire();
    const line = findLine({ orderId, lineId }, sync.store.getState().tables);
    if (line && hasRoomForCode(line)) {
      await enqueueOperation(attachCodeOperation, { orderId, lineId, marking_code });
    }
    mutex.release();
  }

  return {
    order,
    entries: isOrderFinished(order)
      ? listSoldEntries(order)
      : listMarkedEntries(order.lines, items),
    isEditable: canScan && !isOrderFinished(order),
    attachCode,
    removeCode: (line, marking_code) =>
      enqueueOperation(removeCodeOperation, { orderId, lineId: line.id, marking_code }),
    setExemption: (line, reason) =>
      enqueueOperation(setExemptionOperation, { orderId, lineId: line.id, reason }),
  };
}
