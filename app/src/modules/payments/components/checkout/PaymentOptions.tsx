import { formatPhone } from '@domkrat/core/common/phone';
import { MAX_TENDER_COUNT } from '@domkrat/core/payments/requestSchemas';
import { useState, type ReactNode } from 'react';
import { useRow } from '../../../../sync/useCache';
import { Button, Column, Row, TextField } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { addTender } from '../../model/paymentFormValues';

interface Props {
  form: PaymentForm;
  clientId: string | null;
  /** Shown directly above the buttons. */
  children: ReactNode;
}

/** The buttons that split a payment and ask for an electronic receipt. */
export function PaymentOptions({ form, clientId, children }: Props): ReactNode {
  const { state, values, errors, changeValues } = form;
  const clientPhone = useRow('clients', clientId)?.phone;
  const [hasContactField, setHasContactField] = useState(false);

  const tenderCount = values.tenders.length;
  const isMethodSelected = tenderCount > 0 || values.instalment_plan !== null;

  function showContactField(): void {
    setHasContactField(true);
    changeValues({ receipt_contact: clientPhone ? formatPhone(clientPhone) : '' });
  }

  return (
    <>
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
        {children}
        <Row wrap gap={0} justify="space-between">
          {isMethodSelected && tenderCount < MAX_TENDER_COUNT && (
            <Button
              label={tenderCount === 0 ? '+ Первый взнос' : '+ Ещё способ оплаты'}
              variant="text"
              size="small"
              onPress={() => changeValues(addTender(state, values))}
            />
          )}
          {!hasContactField && state.order.total > 0 && (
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
