import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { differenceBy, isEqual, Mutex } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { useCurrentEmployee } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { PickerEntry } from '../../catalogue/model/pickerEntry';
import { orderCodeMessages } from '../../orders/model/codeMessages';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import {
  addLinesOperation,
  deleteLineOperation,
  incrementLineOperation,
  updateLineOperation,
} from '../../orders/services/lineOperations';
import { addPick, calculatePickedQty, getDefaultMechanicId, removePick } from '../model/linePicks';
import { showSkippedEntries } from '../services/showSkippedEntries';

export interface LinePicks {
  addEntry: (entry: PickerEntry) => unknown;
  removeEntry: (entry: PickerEntry) => unknown;
}

/** Converts the taps of the picker and the scans of the scanner to outbox operations. */
export function useLinePicks(orderId: string): LinePicks {
  const { sync } = useSession();
  const employee = useCurrentEmployee();
  const enqueueOperation = useEnqueueOperation();
  // Each tap must see the lines of the previous one, which may still be being persisted.
  const [mutex] = useState(() => new Mutex());

  async function enqueueQtyChange(order: WorkOrder, line: OrderLine, qty: number): Promise<void> {
    const lineKey = { orderId, lineId: line.id };
    if (line.discount_amount > 0 && qty !== line.qty) {
      showToast('warning', orderCodeMessages.rounding_cleared);
    }

    if (qty === 0) {
      await enqueueOperation(deleteLineOperation, lineKey);
    } else if (qty > line.qty) {
      await enqueueOperation(incrementLineOperation, {
        ...lineKey,
        qty: subtractQuantity(qty, line.qty),
      });
    } else if (qty < line.qty) {
      await enqueueOperation(updateLineOperation, {
        ...lineKey,
        changed_fields: { qty },
        base_revision: order.revision,
      });
    }
  }

  async function enqueueDifference(order: WorkOrder, nextLines: IdentifiedLine[]): Promise<void> {
    const newLines = differenceBy(nextLines, order.lines, (line) => line.id);
    if (newLines.length > 0) {
      await enqueueOperation(addLinesOperation, { orderId, lines: newLines });
    }

    for (const line of order.lines) {
      await enqueueQtyChange(order, line, nextLines.find(({ id }) => id === line.id)?.qty ?? 0);
    }
  }

  async function changeLines(
    buildNextLines: (order: WorkOrder) => IdentifiedLine[],
  ): Promise<void> {
    await mutex.acquire();
    try {
      const order = sync.store.getState().tables.work_orders.get(orderId);
      if (order) {
        await enqueueDifference(order, buildNextLines(order));
      }
    } finally {
      mutex.release();
    }
  }

  function addEntry(order: WorkOrder, entry: PickerEntry): IdentifiedLine[] {
    showSkippedEntries(entry);
    return addPick(order.lines, entry, getDefaultMechanicId(employee, order), randomUUID);
  }

  function removeEntry(order: WorkOrder, entry: PickerEntry): IdentifiedLine[] {
    const lines = removePick(order.lines, entry, getDefaultMechanicId(employee, order));
    if (calculatePickedQty(lines, entry) > 0 && isEqual(lines, order.lines)) {
      showToast('warning', 'Это работа другого механика', 'Изменить её можно в самом заказе.');
    }
    return lines;
  }

  return {
    addEntry: (entry) => changeLines((order) => addEntry(order, entry)),
    removeEntry: (entry) => changeLines((order) => removeEntry(order, entry)),
  };
}
