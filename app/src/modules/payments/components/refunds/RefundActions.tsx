import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isCorrectable } from '@domkrat/core/payments/refunds/corrections';
import { useNavigation } from '@react-navigation/native';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '../../../../ui';
import { UnconfirmedWriteNotice } from '../../../../ui/UnconfirmedWriteNotice';
import { useOpenShift } from '../../../shifts/hooks/useOpenShift';
import { useCorrectionWrite } from '../../hooks/usePaymentWrites';
import { isRefundable } from '../../model/refundForm';
import { CorrectionSheet } from './CorrectionSheet';

export function RefundActions({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const openShift = useOpenShift();
  const moneyWrite = useCorrectionWrite(order);
  const [isCorrecting, setIsCorrecting] = useState(false);

  const correctablePayments = order.payments.filter(
    (payment) => payment.shift_id === openShift?.id && isCorrectable(order.payments, payment),
  );

  if (moneyWrite.unconfirmedWrite && !isCorrecting) {
    return <UnconfirmedWriteNotice write={moneyWrite.unconfirmedWrite} />;
  }

  return (
    isRefundable(order) && (
      <Row>
        <Button
          fill
          label="Возврат"
          icon={ArrowUUpLeftIcon}
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('Refund', { orderId: order.id })}
        />
        {correctablePayments.length > 0 && (
          <Button
            fill
            label="Исправить способ"
            icon={ArrowsLeftRightIcon}
            variant="outlined"
            size="small"
            onPress={() => setIsCorrecting(true)}
          />
        )}
        {isCorrecting && (
          <CorrectionSheet
            order={order}
            payments={correctablePayments}
            moneyWrite={moneyWrite}
            onClose={() => setIsCorrecting(false)}
          />
        )}
      </Row>
    )
  );
}
