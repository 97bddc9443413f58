import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatNumber, formatSignedNumber } from '@domkrat/core/common/numberFormat';
import type { LoyaltyEntry } from '@domkrat/core/payments/schemas';
import { useNavigation } from '@react-navigation/native';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { useState, type ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useOrganisation, useRow } from '../../../sync/useCache';
import {
  Button,
  FigureCard,
  ListCard,
  ListRow,
  MissingRecordScreen,
  PagedList,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { formatPoints } from '../../clients/model/clientLabels';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { PointsAdjustmentSheet } from '../components/PointsAdjustmentSheet';
import { useLoyaltyEntries } from '../hooks/useLoyaltyEntries';
import { LOYALTY_ENTRY_LABELS } from '../model/paymentLabels';

function LoyaltyEntryRow({ entry }: { entry: LoyaltyEntry }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const orderId = entry.order_id;
  const cause = orderId
    ? `Заказ ${formatOrderNumber({ number: entry.order_number })}`
    : entry.reason;

  return (
    <ListCard>
      <ListRow
        title={getEnumEntry(LOYALTY_ENTRY_LABELS, entry.kind, 'Изменение баланса')}
        subtitle={joinDetails([cause, formatDateTime(entry.created_at)])}
        value={formatSignedNumber(entry.points)}
        valueColor={entry.points > 0 ? 'success' : 'text'}
        onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}
      />
    </ListCard>
  );
}

export function LoyaltyLedgerScreen(): ReactNode {
  const { clientId } = useRouteParams('LoyaltyLedger');
  const client = useRow('clients', clientId);
  const { loyalty_earn_pct, loyalty_max_pay_pct } = useOrganisation();
  const entries = useLoyaltyEntries(clientId);
  const canAdjust = useHasPermission('balances.adjust');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!client) {
    return <MissingRecordScreen title="Баллы" />;
  }

  return (
    <StackScreen
      title="Баллы"
      subtitle={client.name}
      footer={
        canAdjust && (
          <Button
            label="Изменить баллы"
            variant="outlined"
            size="large"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <PagedList
        list={entries}
        header={
          <FigureCard
            label="На счёте"
            value={formatPoints(client.loyalty_points)}
            caption={`1 балл = 1 ₽ · до ${formatNumber(loyalty_max_pay_pct)}% от суммы заказа`}
          />
        }
        renderRow={(entry) => <LoyaltyEntryRow entry={entry} />}
        emptyState={
          <StateMessage
            icon={GiftIcon}
            title="Начислений пока нет"
            hint={
              loyalty_earn_pct > 0
                ? `При выдаче заказа клиент получит баллами ${formatNumber(loyalty_earn_pct)}% от оплаты.`
                : 'Начисление баллов выключено. Директор может включить его в настройках.'
            }
          />
        }
      />
      {isSheetOpen && (
        <PointsAdjustmentSheet client={client} onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
