import { cancelOrderSchema } from '@domkrat/core/orders/inputSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { buildCancelOrderRequest } from '../../orders/services/orderRequests';

interface CancelOrderForm {
  control: SchemaControl<typeof cancelOrderSchema>;
  isDirty: boolean;
  isSending: boolean;
  selectReason: (reason: string) => void;
  submitForm: () => Promise<void>;
}

export function useCancelOrderForm(orderId: string, onCancelled: () => void): CancelOrderForm {
  const { sendWrite, isSending } = useOnlineWrite((reason: string) =>
    buildCancelOrderRequest(orderId, reason),
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(cancelOrderSchema),
    defaultValues: { reason: '' },
  });
  const submitForm = useFormSubmit(handleSubmit, ({ reason }) => sendWrite(reason), onCancelled);

  return {
    control,
    isDirty: formState.isDirty,
    isSending,
    selectReason: (reason) => setValue('reason', reason, { shouldValidate: true }),
    submitForm,
  };
}
