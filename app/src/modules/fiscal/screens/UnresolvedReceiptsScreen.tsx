import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { REGISTER_STATUS_PERMISSIONS } from '@domkrat/core/fiscal/schemas';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, IconButton, Row, StackScreen, StateMessage, Text, VirtualList } from '../../../ui';
import { ResolveReceiptButton } from '../components/ResolveReceiptButton';
import { UnresolvedReceiptCard } from '../components/UnresolvedReceiptCard';
import { useUnresolvedReceipts } from '../hooks/useUnresolvedReceipts';
import { RECEIPT_FORMS } from '../model/receiptLabels';

export function UnresolvedReceiptsScreen(): ReactNode {
  const navigation = useNavigation();
  const canViewRegister = useHasPermission(REGISTER_STATUS_PERMISSIONS);
  const receipts = useUnresolvedReceipts();
  const hasReceipts = receipts.length > 0;
  const total = sumBy(receipts, (receipt) => receipt.amount);

  return (
    <StackScreen
      title="Непробитые чеки"
      subtitle={
        hasReceipts
          ? `${formatCount(receipts.length, RECEIPT_FORMS)} на ${formatMoney(total)}`
          : undefined
      }
      actions={
        canViewRegister && (
          <IconButton
            icon={CashRegisterIcon}
            label="Состояние кассы"
            onPress={() => navigation.navigate('RegisterStatus')}
          />
        )
      }
    >
      <VirtualList
        rows={receipts}
        header={
          hasReceipts && (
            <Text variant="detail" color="secondary">
              Оплаты можно принимать дальше. Смену получится закрыть, когда все чеки будут пробиты.
            </Text>
          )
        }
        renderRow={(receipt) => (
          // The key stops a recycled row from keeping another receipt's retry state.
          <UnresolvedReceiptCard key={receipt.id} receipt={receipt}>
            <Row>
              <Button
                label="Открыть чек"
                variant="text"
                size="small"
                fill
                onPress={() => navigation.navigate('Receipt', { documentId: receipt.id })}
              />
              <ResolveReceiptButton documentId={receipt.id} />
            </Row>
          </UnresolvedReceiptCard>
        )}
        emptyState={
          <StateMessage
            icon={CheckCircleIcon}
            tone="success"
            title="Все чеки пробиты"
            hint="Если касса не пробьёт чек, он появится здесь вместе с причиной."
          />
        }
      />
    </StackScreen>
  );
}
