import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { listSoldAmounts } from '@domkrat/core/payments/receipts/positions';
import { calculateReturnShare, getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import {
  isRefundedByLines,
  listRefundableTenders,
} from '@domkrat/core/payments/refunds/refundRules';
import type { ReturnedLine } from '@domkrat/core/payments/requestSchemas';
import { PAYMENT_METHOD_LABELS } from '@domkrat/core/payments/schemas';
import { sumAllocations } from '@domkrat/core/payments/tenders';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Card, ErrorText, MoneyField, Section, Text, TextField, ValueRow } from '../../../../ui';
import { formatPoints } from '../../../clients/model/clientLabels';
import { previewLineRefund, suggestAmounts, type RefundFormValues } from '../../model/refundForm';
import { RefundLineCard } from './RefundLineCard';

interface Props {
  order: WorkOrder;
  values: RefundFormValues;
  errors: FieldErrors<{ refund: RefundFormValues }>['refund'];
  onChange: (values: RefundFormValues) => void;
}

function LineFields({ order, values, errors, onChange }: Props): ReactNode {
  const returnableLines = listSoldAmounts(order.lines, order.points_spent).filter(
    ({ line }) => getReturnableQty(line) > 0,
  );

  function changeLine(lineId: string, returnedLine: ReturnedLine | undefined): void {
    const otherLines = values.lines.filter(({ line_id }) => line_id !== lineId);
    const lines = returnedLine ? [...otherLines, returnedLine] : otherLines;
    const { moneyAmount } = previewLineRefund(order, lines);

    onChange({ ...values, lines, amounts: suggestAmounts(order, moneyAmount) });
  }

  return (
    <Section title="Что возвращает клиент">
      <ErrorText message={errors?.lines?.message} />
      {returnableLines.map(({ line, amount }) => {
        const index = values.lines.findIndex(({ line_id }) => line_id === line.id);

        return (
          <RefundLineCard
            key={line.id}
            line={line}
            returnableAmount={calculateReturnShare(amount, line, getReturnableQty(line))}
            value={values.lines[index]}
            qtyError={errors?.lines?.[index]?.qty?.message}
            onChange={(returnedLine) => changeLine(line.id, returnedLine)}
          />
        );
      })}
    </Section>
  );
}

function RefundSummary({ order, values }: Props): ReactNode {
  const { creditAmount, moneyAmount, restoredPoints } = previewLineRefund(order, values.lines);

  return (
    <Card>
      {creditAmount > 0 && (
        <ValueRow label="Долг уменьшится на" value={formatMoney(creditAmount)} />
      )}
      {restoredPoints > 0 && (
        <ValueRow label="Вернём баллами" value={formatPoints(restoredPoints)} />
      )}
      <ValueRow isTotal label="Вернуть деньгами" value={formatMoney(moneyAmount)} />
      {moneyAmount > 0 && order.points_earned > 0 && (
        <Text variant="detail" color="secondary">
          Начисленные за заказ баллы пересчитаются.
        </Text>
      )}
    </Card>
  );
}

function AmountFields({ order, values, errors, onChange }: Props): ReactNode {
  function isAdvance(method: string): boolean {
    return method === 'bank_transfer' && sumAllocations(order.payments) > 0;
  }

  return (
    <>
      {listRefundableTenders(order.payments).map(({ method, amount: paidAmount }) => (
        <MoneyField
          key={method}
          label={isAdvance(method) ? 'В аванс клиента' : PAYMENT_METHOD_LABELS[method]}
          hint={
            method === 'cash' || isAdvance(method)
              ? `Оплачено ${formatMoney(paidAmount)}`
              : `Оплачено ${formatMoney(paidAmount)}. Верните деньги через банк.`
          }
          value={values.amounts[method]}
          error={errors?.amounts?.[method]?.message}
          onChange={(amount) =>
            onChange({ ...values, amounts: { ...values.amounts, [method]: amount } })
          }
        />
      ))}
      <ErrorText message={errors?.amounts?.message} />
    </>
  );
}

export function RefundFields(props: Props): ReactNode {
  const { order, values, errors, onChange } = props;
  const hasLines = isRefundedByLines(order);
  const isMoneyReturned = !hasLines || previewLineRefund(order, values.lines).moneyAmount > 0;

  return (
    <>
      <TextField
        label="Причина возврата"
        placeholder="Например, не подошла запчасть"
        value={values.reason}
        error={errors?.reason?.message}
        onChangeText={(reason) => onChange({ ...values, reason })}
      />
      {hasLines && <LineFields {...props} />}
      {values.lines.length > 0 && <RefundSummary {...props} />}
      {isMoneyReturned && <AmountFields {...props} />}
    </>
  );
}
