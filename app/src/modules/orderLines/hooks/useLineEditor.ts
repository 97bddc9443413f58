import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { pickChangedFields } from '../../../common/formValues';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { deleteLineOperation, updateLineOperation } from '../../orders/services/lineOperations';

/** A line and the revision of its order when the editor opened. A background sync changes neither. */
export interface LineSnapshot {
  line: OrderLine;
  revision: number;
}

interface LineEditor {
  saveLine: (fields: LineFields) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteLine: () => Promise<void>;
}

function formatDeletionMessage({ name, discount_amount }: OrderLine): string {
  return discount_amount > 0
    ? `${name}. Вместе с позицией снимется её доля округления: ${formatMoney(discount_amount)}.`
    : name;
}

export function useLineEditor({ line, revision }: LineSnapshot, onDeleted: () => void): LineEditor {
  const enqueueOperation = useEnqueueOperation();
  const lineKey = { orderId: line.order_id, lineId: line.id };

  async function saveLine(fields: LineFields): Promise<boolean> {
    const changed_fields = pickChangedFields(fields, line);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateLineOperation, {
      ...lineKey,
      changed_fields,
      base_revision: revision,
    });
  }

  async function deleteLine(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить из заказа?',
      message: formatDeletionMessage(line),
      confirmLabel: 'Удалить позицию',
      isDestructive: true,
    });
    if (isConfirmed && (await enqueueOperation(deleteLineOperation, lineKey))) {
      onDeleted();
    }
  }

  return { saveLine, deleteLine };
}
