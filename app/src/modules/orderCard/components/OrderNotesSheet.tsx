import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { Button, FormTextField, Sheet } from '../../../ui';
import { useOrderNotesForm } from '../hooks/useOrderNotesForm';

export function OrderNotesSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { control, isDirty, submitForm } = useOrderNotesForm(order, onClose);

  return (
    <Sheet
      title="Заметка к заказу"
      hasUnsavedInput={isDirty}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField control={control} name="notes" label="Заметка" multiline />
    </Sheet>
  );
}
