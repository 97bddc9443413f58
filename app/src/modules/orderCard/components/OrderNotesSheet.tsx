import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormTextField, Sheet } from '../../../ui';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';

const formSchema = orderFieldsSchema.pick({ notes: true });

export function OrderNotesSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { notes: order.notes },
  });
  const saveFields = useOrderPatch(order);
  const submitForm = useFormSubmit(handleSubmit, saveFields, onClose);

  return (
    <Sheet
      title="Заметка к заказу"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField control={control} name="notes" label="Заметка" multiline />
    </Sheet>
  );
}
