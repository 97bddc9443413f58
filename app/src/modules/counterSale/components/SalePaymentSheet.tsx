import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useState, type ReactNode } from 'react';
import { Button, ErrorText, Notice } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { AmountHeading } from '../../payments/components/checkout/AmountHeading';
import { MethodFields } from '../../payments/components/checkout/PaymentFields';
import { PaymentOptions } from '../../payments/components/checkout/PaymentOptions';
import { PointsField } from '../../payments/components/checkout/PointsField';
import { hasEnteredValues } from '../../payments/model/paymentFormValues';
import { useSaleCheckout, type SaleCheckoutOptions } from '../hooks/useSaleCheckout';

interface Props extends SaleCheckoutOptions {
  onClose: () => void;
}

function SalePaymentForm({
  onReset,
  onClose,
  ...options
}: Props & { onReset: () => void }): ReactNode {
  const { latestSale, moneyWrite } = options;
  const { isTotalOutdated, form, submitForm } = useSaleCheckout(options);
  const { amountDue, remainingAmount } = form.preview;

  return (
    <MoneyFormSheet
      title="Оплата"
      submitLabel="Принять оплату"
      moneyWrite={moneyWrite}
      hasUnsavedInput={hasEnteredValues(form.state, form.values)}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {isTotalOutdated && (
        <Notice
          tone="warning"
          title="Цены изменились"
          message={`По новым ценам выходит ${formatMoney(latestSale.total)}.`}
        >
          <Button
            label="Обновить сумму"
            variant="outlined"
            size="small"
            isDisabled={moneyWrite.isSending}
            onPress={onReset}
          />
        </Notice>
      )}
      <AmountHeading label="К оплате" amount={amountDue} />
      {amountDue > 0 && <MethodFields form={form} />}
      <PointsField form={form} />
      <PaymentOptions form={form} clientId={latestSale.client_id}>
        {form.errors?.hand_over && (
          <ErrorText
            message={`Не хватает ${formatMoney(remainingAmount)}. Продажу оплачивают сразу и полностью.`}
          />
        )}
      </PaymentOptions>
    </MoneyFormSheet>
  );
}

export function SalePaymentSheet(props: Props): ReactNode {
  const [formKey, setFormKey] = useState(0);

  return <SalePaymentForm key={formKey} {...props} onReset={() => setFormKey(formKey + 1)} />;
}
