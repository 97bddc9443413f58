import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { ChipGroup, Divider, FieldFrame, IconButton, MoneyField, Row, Text } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import type { TenderValues } from '../../model/paymentFormSchema';
import { changeTender, getDefaultAmount, removeTender } from '../../model/paymentFormValues';
import { TENDER_METHOD_OPTIONS } from '../../model/paymentLabels';
import { CashChange } from './CashChange';
import { SbpCode } from './SbpCode';

interface Props {
  form: PaymentForm;
  tender: TenderValues;
  index: number;
}

export function TenderFields({ form, tender, index }: Props): ReactNode {
  const { state, values, preview, errors, changeValues } = form;
  const tenderErrors = errors?.tenders?.[index];
  // The method tiles choose the method of the first tender, unless they choose a plan.
  const hasMethodField = index > 0 || values.instalment_plan !== null;
  const isFirstCashTender = values.tenders.findIndex(({ method }) => method === 'cash') === index;
  const defaultAmount = getDefaultAmount(state, preview.amountDue);

  function changeFields(changes: Partial<TenderValues>): void {
    changeValues(changeTender(state, values, index, changes));
  }

  return (
    <>
      {hasMethodField && (
        <>
          <Divider />
          <Row align="flex-end">
            <FieldFrame
              fill
              label={index === 0 ? 'Первый взнос' : `Способ ${index + 1}`}
              error={tenderErrors?.method?.message}
            >
              <ChipGroup
                layout="wrap"
                options={TENDER_METHOD_OPTIONS.filter(({ value }) =>
                  listTenderMethods(state.client).includes(value),
                )}
                value={tender.method}
                onChange={(method) => changeFields({ method })}
              />
            </FieldFrame>
            <IconButton
              icon={TrashIcon}
              label={`Убрать способ ${index + 1}`}
              onPress={() => changeValues(removeTender(state, values, index))}
            />
          </Row>
        </>
      )}
      <Row align="flex-start">
        <MoneyField
          fill
          label={index === 0 ? 'Сумма' : `Сумма ${index + 1}`}
          value={tender.amount}
          error={tenderErrors?.amount?.message}
          onChange={(amount) => changeFields({ amount: amount ?? NaN })}
        />
        {isFirstCashTender && (
          <MoneyField
            fill
            label="Получено"
            value={values.cash_received}
            error={errors?.cash_received?.message}
            onChange={(cash_received) => changeValues({ cash_received })}
          />
        )}
      </Row>
      {values.tenders.length === 1 && defaultAmount < preview.amountDue && (
        <ChipGroup
          layout="wrap"
          options={[
            { value: defaultAmount, label: 'По графику' },
            { value: preview.amountDue, label: 'Весь остаток' },
          ]}
          value={tender.amount}
          onChange={(amount) => changeFields({ amount })}
        />
      )}
      {isFirstCashTender && <CashChange form={form} />}
      {tender.method === 'card' && (
        <Text variant="detail" color="secondary">
          Проведите карту на терминале и подтвердите оплату, когда он её одобрит.
        </Text>
      )}
      {tender.method === 'fps' && <SbpCode />}
    </>
  );
}
