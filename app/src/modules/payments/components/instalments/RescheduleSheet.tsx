import { formatMoney } from '@domkrat/core/common/numberFormat';
import { rescheduleRemainder } from '@domkrat/core/payments/instalments/schedule';
import { planTermsSchema } from '@domkrat/core/payments/requestSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOnlineWrite } from '../../../../api/legacy/useOnlineWrite';
import { useFormSubmit } from '../../../../common/useFormSubmit';
import { useToday } from '../../../../common/useNow';
import { showToast } from '../../../../stores/toastStore';
import { Button, Sheet, ValueRow } from '../../../../ui';
import { getDefaultPlanTerms, type OrderWithPlan } from '../../model/openPlans';
import { buildRescheduleRequest } from '../../services/paymentRequests';
import { PlanTermsFields } from './PlanTermsFields';

const formSchema = z.object({ terms: planTermsSchema });

interface Props {
  order: OrderWithPlan;
  onClose: () => void;
}

export function RescheduleSheet({ order, onClose }: Props): ReactNode {
  const today = useToday();
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { terms: getDefaultPlanTerms(today) },
  });
  const { field } = useController({ control, name: 'terms' });
  const validTerms = planTermsSchema.safeParse(field.value).data;

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ terms }) => sendWrite(buildRescheduleRequest(order.id, terms)),
    () => {
      showToast('success', 'График изменён');
      onClose();
    },
  );

  return (
    <Sheet
      title="Новый график"
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button label="Сохранить график" size="large" isLoading={isSending} onPress={submitForm} />
      }
    >
      <ValueRow isTotal label="Осталось оплатить" value={formatMoney(order.amount_due)} />
      <PlanTermsFields
        value={field.value}
        onChange={field.onChange}
        errors={formState.errors.terms}
        schedule={
          validTerms
            ? rescheduleRemainder(order.instalment_plan, order.amount_due, validTerms)
            : null
        }
      />
    </Sheet>
  );
}
