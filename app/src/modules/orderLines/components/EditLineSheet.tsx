import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { pickChangedFields } from '../../../common/formValues';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { deleteLineOperation, updateLineOperation } from '../../orders/services/lineOperations';
import { LineSheet } from './LineSheet';

/** A line and the revision of its order when the editor opened. A background sync changes neither. */
export interface LineSnapshot {
  line: OrderLine;
  revision: number;
}

export function EditLineSheet({
  line,
  revision,
  onClose,
}: LineSnapshot & { onClose: () => void }): ReactNode {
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
      message: line.name,
      confirmLabel: 'Удалить позицию',
      isDestructive: true,
    });
    if (isConfirmed && (await enqueueOperation(deleteLineOperation, lineKey))) {
      onClose();
    }
  }

  return <LineSheet line={line} onSave={saveLine} onDelete={deleteLine} onClose={onClose} />;
}
