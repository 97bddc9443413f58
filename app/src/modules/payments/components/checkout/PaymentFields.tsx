import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { MAX_TENDER_COUNT } from '@domkrat/core/payments/requestSchemas';
import { PAYMENT_METHODS, TENDER_METHODS } from '@domkrat/core/payments/schemas';
import { useState, type ReactNode } from 'react';
import { useHasPermission, useRow } from '../../../../sync/useCache';
import { Button, Column, Divider, ErrorText, Row, SwitchField, TextField } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { hasOpenPlan } from '../../model/openPlans';
import { addTender, hasPlan, previewSchedule, selectMethod } from '../../model/paymentFormValues';
import { PlanTermsFields } from '../instalments/PlanTermsFields';
import { RescheduleButton } from '../instalments/RescheduleButton';
import { MethodTiles } from './MethodTiles';
import { PointsField } from './PointsField';
import { TenderFields } from './TenderFields';

function MethodFields({ form }: { form: PaymentForm }): ReactNode {
  const { state, values, errors, changeValues } = form;

  return (
    <>
      <MethodTiles
        methods={state.openPlan ? TENDER_METHODS : PAYMENT_METHODS}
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
  const { state, values, preview, errors, changeValues } = form;
  const clientPhone = useRow('clients', order.client_id)?.phone;
  const canTakePayment = useHasPermission('till.operate') && order.amount_due > 0;
  const [hasContactField, setHasContactField] = useState(false);

  const tenderCount = values.tenders.length;
  const isMethodSelected = tenderCount > 0 || values.instalment_plan !== null;

  function showContactField(): void {
    setHasContactField(true);
    changeValues({ receipt_contact: clientPhone ? formatPhone(clientPhone) : '' });
  }

  return (
    <>
      {canTakePayment && preview.amountDue > 0 && <MethodFields form={form} />}
      {canTakePayment && <PointsField form={form} />}
      {hasContactField && (
        <TextField
          label="Телефон или почта для чека"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={values.receipt_contact}
          error={errors?.receipt_contact?.message}
          onChangeText={(receipt_contact) => changeValues({ receipt_contact })}
        />
      )}
      <Column gap={4}>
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
        <Row wrap gap={0} justify="space-between">
          {isMethodSelected && tenderCount < MAX_TENDER_COUNT && (
            <Button
              label={tenderCount === 0 ? '+ Первый взнос' : '+ Ещё способ оплаты'}
              variant="text"
              size="small"
              onPress={() => changeValues(addTender(state, values))}
            />
          )}
          {!hasContactField && order.total > 0 && (
            <Button
              label="+ Электронный чек"
              variant="text"
              size="small"
              onPress={showContactField}
            />
          )}
        </Row>
      </Column>
    </>
  );
}
