import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { getPlanState } from '@domkrat/core/payments/instalments/schedule';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../../common/useNow';
import { useHasPermission, useRow } from '../../../../sync/useCache';
import { createStylesHook } from '../../../../theme';
import { Button, CallButton, Card, IconButton, PressableView, Row, Text } from '../../../../ui';
import { PlateBadge } from '../../../clients/components/PlateBadge';
import { formatVehicleName } from '../../../clients/model/clientLabels';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import type { OrderWithPlan } from '../../model/openPlans';
import { WriteOffSheet } from '../debts/WriteOffSheet';
import { InstalmentReminderRow } from './InstalmentReminderRow';
import { PlanProgress } from './PlanProgress';

interface Props {
  order: OrderWithPlan;
  onPay: () => void;
  onReschedule: () => void;
}

export function PlanCard({ order, onPay, onReschedule }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const canOperateTill = useHasPermission('till.operate');
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  const canWriteOff = useHasPermission('balances.adjust') && order.status === 'closed';
  const [writeOffOrder, setWriteOffOrder] = useState<WorkOrder | null>(null);
  const plan = order.instalment_plan;
  const { status } = getPlanState(plan, useToday());
  const amountText = <Text variant="amount">{formatMoney(plan.total - plan.paid)}</Text>;

  return (
    <Card gap={12} style={status === 'overdue' && styles.overdueCard}>
      <PressableView
        style={styles.header}
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      >
        {vehicle && (
          <Row justify="space-between" style={styles.plateRow}>
            <PlateBadge vehicle={vehicle} />
            {amountText}
          </Row>
        )}
        <Row>
          <Text fill variant="rowTitle" numberOfLines={2}>
            {client?.name}
          </Text>
          {!vehicle && amountText}
        </Row>
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {joinDetails([
            `Заказ ${formatOrderNumber(order)}`,
            vehicle && formatVehicleName(vehicle),
          ])}
        </Text>
      </PressableView>
      <PlanProgress plan={plan} />
      {canOperateTill && client?.kind !== 'company' && <InstalmentReminderRow order={order} />}
      <Row justify="flex-end">
        {canOperateTill && (
          <>
            <Button fill label="Принять платёж" variant="outlined" size="small" onPress={onPay} />
            <IconButton
              icon={CalendarDotsIcon}
              tone="brand"
              label="Изменить график"
              onPress={onReschedule}
            />
          </>
        )}
        {canWriteOff && (
          <IconButton
            icon={EraserIcon}
            label="Списать долг"
            onPress={() => setWriteOffOrder(order)}
          />
        )}
        {!!client?.phone && <CallButton phone={client.phone} />}
      </Row>
      {writeOffOrder && (
        <WriteOffSheet order={writeOffOrder} onClose={() => setWriteOffOrder(null)} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  overdueCard: { borderColor: colors.error },
  header: { gap: 2 },
  plateRow: { marginBottom: 6 },
}));
