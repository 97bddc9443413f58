import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isMoneyMethod } from '@domkrat/core/payments/methods';
import { PAYMENT_METHOD_LABELS } from '@domkrat/core/payments/schemas';
import type { ShiftPayment } from '@domkrat/core/shifts/schemas';
import { useNavigation } from '@react-navigation/native';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Column, IconButton, ListRow, Row } from '../../../ui';
import { ReceiptStatusBadge } from '../../fiscal/components/ReceiptStatusBadge';
import { appendAuthor } from '../model/shiftLabels';

/** The row opens the order, and its button opens the receipt. */
export function ShiftPaymentRow({ payment }: { payment: ShiftPayment }): ReactNode {
  const navigation = useNavigation();
  const formatInstant = useDateTimeFormatter();
  const author = useRow('employees', payment.created_by);

  const { kind, method, amount, receipt_status, fiscal_document_id: documentId } = payment;
  const title = `${payment.order_kind === 'counter_sale' ? 'Продажа' : 'Заказ'} №\u00A0${payment.order_number}`;
  const methodText = joinDetails([
    kind === 'refund' && 'Возврат',
    kind === 'correction' && 'Исправление',
    getEnumEntry(PAYMENT_METHOD_LABELS, method, 'Другой способ'),
  ]);

  return (
    <Row gap={12}>
      <Column fill>
        <ListRow
          title={title}
          subtitle={`${methodText}\n${appendAuthor(formatInstant(payment.created_at), author)}`}
          value={amount === undefined ? undefined : formatMoney(amount)}
          valueColor={isMoneyMethod(method) ? 'text' : 'secondary'}
          trailing={
            receipt_status !== null &&
            receipt_status !== 'fiscalised' && <ReceiptStatusBadge status={receipt_status} />
          }
          onPress={() => navigation.navigate('Order', { orderId: payment.order_id })}
        />
      </Column>
      {documentId !== null && (
        <IconButton
          icon={ReceiptIcon}
          label={`Чек: ${title}`}
          onPress={() => navigation.navigate('Receipt', { documentId })}
        />
      )}
    </Row>
  );
}
