import { rescheduleRemainder, type Schedule } from '@domkrat/core/payments/instalments/schedule';
import { planTermsSchema, type PlanTerms } from '@domkrat/core/payments/requestSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { z } from 'zod';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { showToast } from '../../../stores/toastStore';
import { getDefaultPlanTerms, type OrderWithPlan } from '../model/openPlans';
import { buildRescheduleRequest } from '../services/paymentRequests';

const formSchema = z.object({ terms: planTermsSchema });

interface RescheduleForm {
  terms: PlanTerms;
  changeTerms: (terms: PlanTerms) => void;
  errors: FieldErrors<PlanTerms> | undefined;
  /** The preview; null while `terms` is invalid. */
  schedule: Schedule | null;
  isDirty: boolean;
  isSending: boolean;
  submitForm: () => Promise<void>;
}

export function useRescheduleForm(order: OrderWithPlan, onSaved: () => void): RescheduleForm {
  const today = useToday();
  const { sendWrite, isSending } = useOnlineWrite((terms: PlanTerms) =>
    buildRescheduleRequest(order.id, terms),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { terms: getDefaultPlanTerms(today) },
  });
  const { field } = useController({ control, name: 'terms' });
  const validTerms = planTermsSchema.safeParse(field.value).data;

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ terms }) => sendWrite(terms),
    () => {
      showToast('success', 'График изменён');
      onSaved();
    },
  );

  return {
    terms: field.value,
    changeTerms: field.onChange,
    errors: formState.errors.terms,
    schedule: validTerms
      ? rescheduleRemainder(order.instalment_plan, order.amount_due, validTerms)
      : null,
    isDirty: formState.isDirty,
    isSending,
    submitForm,
  };
}
