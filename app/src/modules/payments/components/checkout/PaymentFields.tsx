import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { DateField, Divider, ErrorText, SwitchField } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { hasOpenPlan } from '../../model/openPlans';
import { hasPlan, selectMethod } from '../../model/paymentFormValues';
import type { PaymentChoice } from '../../model/paymentLabels';
import { previewHandover, previewSchedule } from '../../model/paymentPreview';
import { PlanTermsFields } from '../instalments/PlanTermsFields';
import { RescheduleButton } from '../instalments/RescheduleButton';
import { MethodTiles } from './MethodTiles';
import { PaymentOptions } from './PaymentOptions';
import { PointsField } from './PointsField';
import { TenderFields } from './TenderFields';

export function MethodFields({ form }: { form: PaymentForm }): ReactNode {
  const { state, values, errors, changeValues } = form;
  const tenderMethods = listTenderMethods(state.client);
  const isCreditAvailable = !state.openPlan && state.order.kind !== 'counter_sale';
  const methods: PaymentChoice[] = isCreditAvailable
    ? [...tenderMethods, 'deferral', 'instalment']
    : tenderMethods;
  const [planChoice, setPlanChoice] = useState<PaymentChoice>('instalment');
  const planTerms = values.instalment_plan;
  const selectedChoice = planTerms ? planChoice : values.tenders[0]?.method;

  function selectChoice(choice: PaymentChoice): void {
    if (choice !== selectedChoice) {
      setPlanChoice(choice);
      changeValues(selectMethod(state, values, choice));
    }
  }

  return (
    <>
      <MethodTiles methods={methods} value={selectedChoice} onChange={selectChoice} />
      <ErrorText message={errors?.tenders?.message ?? errors?.instalment_plan?.message} />
      {planTerms && planChoice === 'deferral' && (
        <DateField
          label="Оплатить до"
          minDate={state.today}
          value={planTerms.first_due_date}
          onChange={(first_due_date) =>
            changeValues({ instalment_plan: { ...planTerms, first_due_date } })
          }
        />
      )}
      {planTerms && planChoice !== 'deferral' && (
        <PlanTermsFields
          value={planTerms}
          errors={errors?.instalment_plan}
          schedule={previewSchedule(state, values)}
          onChange={(instalment_plan) => changeValues({ instalment_plan })}
        />
      )}
      {values.tenders.map((tender, index) => (
        <TenderFields key={index} form={form} tender={tender} index={index} />
      ))}
    </>
  );
}

function getHandoverHint({ state, values }: PaymentForm): string {
  const { debtAmount, deferredUntil } = previewHandover(state, values);

  if (!values.hand_over) {
    return 'Заказ останется открытым';
  }
  if (debtAmount > 0 && (deferredUntil || hasPlan(state, values))) {
    return `Заказ будет закрыт с долгом ${formatMoney(debtAmount)}`;
  }
  if (debtAmount > 0 && values.tenders.length > 0) {
    return `Осталось оплатить ${formatMoney(debtAmount)}`;
  }
  return 'Заказ будет закрыт';
}

export function PaymentFields({ form, order }: { form: PaymentForm; order: WorkOrder }): ReactNode {
  const { values, preview, errors, changeValues } = form;
  const canTakePayment = useHasPermission('till.operate') && order.amount_due > 0;

  return (
    <>
      {canTakePayment && preview.amountDue > 0 && <MethodFields form={form} />}
      {canTakePayment && <PointsField form={form} />}
      <PaymentOptions form={form} clientId={order.client_id}>
        {canTakePayment && order.status !== 'closed' && (
          <>
            <Divider />
            <SwitchField
              label="Выдать автомобиль"
              hint={getHandoverHint(form)}
              value={values.hand_over}
              onChange={(hand_over) => changeValues({ hand_over })}
            />
          </>
        )}
        <ErrorText message={errors?.hand_over?.message} />
        {errors?.hand_over && hasOpenPlan(order) && <RescheduleButton order={order} />}
      </PaymentOptions>
    </>
  );
}
