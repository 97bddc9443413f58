import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';

const formSchema = orderFieldsSchema.omit({ notes: true });

interface IntakeForm {
  control: SchemaControl<typeof formSchema>;
  submitForm: () => Promise<void>;
}

export function useIntakeForm(order: WorkOrder): IntakeForm {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: pick(order, formSchema.keyof().options),
  });
  const saveFields = useOrderPatch(order);
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(handleSubmit, saveFields, () => exitForm());

  return { control, submitForm };
}
