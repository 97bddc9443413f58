import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import type { PaymentMethod } from '@domkrat/core/payments/schemas';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { Divider, ErrorText, SwitchField } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { hasOpenPlan } from '../../model/openPlans';
import { hasPlan, previewSchedule, selectMethod } from '../../model/paymentFormValues';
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
  const methods: PaymentMethod[] = isCreditAvailable
    ? [...tenderMethods, 'instalment']
    : tenderMethods;

  return (
    <>
      <MethodTiles
        methods={methods}
        value={values.instalment_plan ? 'instalment' : values.tenders[0]?.method}
        onChange={(method) => changeValues(selectMethod(state, values, method))}
      />
      <ErrorText message={errors?.tenders?.message ?? errors?.instalment_plan?.message} />
      {values.instalment_plan && (
        <PlanTermsFields
          value={values.instalment_plan}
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

function getHandoverHint({ state, values, preview: { remainingAmount } }: PaymentForm): string {
  if (!values.hand_over) {
    return 'Заказ останется открытым';
  }
  if (remainingAmount > 0 && hasPlan(state, values)) {
    return `Заказ будет закрыт с долгом ${formatMoney(remainingAmount)}`;
  }
  if (remainingAmount > 0 && values.tenders.length > 0) {
    return `Осталось оплатить ${formatMoney(remainingAmount)}`;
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
