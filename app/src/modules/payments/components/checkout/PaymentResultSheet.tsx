import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isDocumentUnresolved } from '@domkrat/core/fiscal/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { Button, Notice, Sheet, ValueRow } from '../../../../ui';
import { formatPoints } from '../../../clients/model/clientLabels';
import { UnresolvedReceiptCard } from '../../../fiscal/components/UnresolvedReceiptCard';
import { getReceiptStatusLabel } from '../../../fiscal/model/receiptLabels';
import type { PaymentResult } from '../../hooks/useCheckout';
import { AmountHeading } from './AmountHeading';
import { ChangeBanner } from './CashChange';

interface Props {
  order: WorkOrder;
  result: PaymentResult;
  onClose: () => void;
}

/** Shows a saved payment. The status of its receipt follows the sync. */
export function PaymentResultSheet({ order: cachedOrder, result, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { title, savedOrder = cachedOrder, moneyAmount = 0, changeAmount = 0 } = result;
  const order = savedOrder.revision > cachedOrder.revision ? savedOrder : cachedOrder;
  const receipt = order.receipts.slice(result.firstReceiptIndex).at(-1);

  function openReceipt(documentId: string): void {
    onClose();
    navigation.navigate('Receipt', { documentId });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Готово" size="large" onPress={onClose} />}
    >
      {moneyAmount > 0 && <AmountHeading label="Принято" amount={moneyAmount} />}
      {changeAmount > 0 && <ChangeBanner amount={changeAmount} />}
      {order.amount_due > 0 && (
        <ValueRow label="Осталось оплатить" value={formatMoney(order.amount_due)} />
      )}
      {receipt?.kind === 'settlement' && order.points_earned > 0 && (
        <ValueRow label="Клиенту начислено" value={formatPoints(order.points_earned)} />
      )}
      {receipt && isDocumentUnresolved(receipt) && <UnresolvedReceiptCard receipt={receipt} />}
      {receipt?.status === 'fiscalised' && (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title={getReceiptStatusLabel(receipt.status)}
          value={formatMoney(receipt.amount)}
        >
          <Button
            label="Открыть чек"
            variant="outlined"
            size="small"
            onPress={() => openReceipt(receipt.id)}
          />
        </Notice>
      )}
    </Sheet>
  );
}
