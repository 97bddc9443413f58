import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { Button, Sheet, ValueRow } from '../../../../ui';
import { useRescheduleForm } from '../../hooks/useRescheduleForm';
import type { OrderWithPlan } from '../../model/openPlans';
import { PlanTermsFields } from './PlanTermsFields';

interface Props {
  order: OrderWithPlan;
  onClose: () => void;
}

export function RescheduleSheet({ order, onClose }: Props): ReactNode {
  const { terms, changeTerms, errors, schedule, isDirty, isSending, submitForm } =
    useRescheduleForm(order, onClose);

  return (
    <Sheet
      title="Новый график"
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={
        <Button label="Сохранить график" size="large" isLoading={isSending} onPress={submitForm} />
      }
    >
      <ValueRow isTotal label="Осталось оплатить" value={formatMoney(order.amount_due)} />
      <PlanTermsFields value={terms} onChange={changeTerms} errors={errors} schedule={schedule} />
    </Sheet>
  );
}
