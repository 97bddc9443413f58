import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Column, Icon, ListCard, ListRow, PressableView } from '../../../ui';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { formatOrderNumber } from '../../orders/model/orderLabels';

interface Props {
  order: WorkOrder;
  isSelected: boolean;
  onToggle: () => void;
}

export function BillableOrderRow({ order, isSelected, onToggle }: Props): ReactNode {
  const today = useToday();
  const { time_zone } = useOrganisation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const dateText = order.closed_at
    ? formatDate(getLocalDate(order.closed_at, time_zone), today)
    : 'ещё не выдан';

  return (
    <ListCard>
      <PressableView
        role="checkbox"
        aria-checked={isSelected}
        style={styles.row}
        onPress={onToggle}
      >
        {isSelected ? (
          <Icon icon={CheckCircleIcon} size={26} color="brand" weight="fill" />
        ) : (
          <Icon icon={CircleIcon} size={26} color="secondary" />
        )}
        <Column fill>
          <ListRow
            title={
              order.kind === 'imported' ? 'Начальный долг' : `Заказ ${formatOrderNumber(order)}`
            }
            subtitle={joinDetails([formatVehicleLabel(vehicle), dateText])}
            value={formatMoney(order.amount_due)}
          />
        </Column>
      </PressableView>
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
