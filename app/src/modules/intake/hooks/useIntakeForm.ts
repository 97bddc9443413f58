import { getIntakeTime } from '@domkrat/core/orders/acceptance';
import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';
import { createPromisedTimeSchema } from '../model/deadlines';

const fieldsSchema = orderFieldsSchema.omit({ notes: true });

interface IntakeForm {
  control: SchemaControl<typeof fieldsSchema>;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

export function useIntakeForm(order: WorkOrder): IntakeForm {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(
      fieldsSchema.extend({ promised_at: createPromisedTimeSchema(getIntakeTime(order)) }),
    ),
    defaultValues: pick(order, fieldsSchema.keyof().options),
  });
  const saveFields = useOrderPatch(order);
  const draft = useFormDraft(
    { control, reset },
    { formName: 'order-intake', record: order, schema: fieldsSchema },
  );
  const exitForm = useFormExit(formState.isDirty, draft.clearDraft);
  const submitForm = useFormSubmit(handleSubmit, saveFields, () => exitForm());

  return { control, draftOffer: draft.offer, submitForm };
}
