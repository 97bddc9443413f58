import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';

const formSchema = orderFieldsSchema.pick({ notes: true });

interface OrderNotesForm {
  control: SchemaControl<typeof formSchema>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

export function useOrderNotesForm(order: WorkOrder, onSaved: () => void): OrderNotesForm {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { notes: order.notes },
  });
  const saveFields = useOrderPatch(order);
  const submitForm = useFormSubmit(handleSubmit, saveFields, onSaved);

  return { control, isDirty: formState.isDirty, submitForm };
}
