import { formatDayAndMonth, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useHasPermission, useOrganisation, useRows } from '../../../sync/useCache';
import { FigureTile, Row } from '../../../ui';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';

function OpenOrdersTile(): ReactNode {
  const navigation = useNavigation();
  const openOrders = useRows('work_orders').filter(isOrderActive);
  const readyCount = openOrders.filter(({ status }) => status === 'ready').length;

  return (
    <FigureTile
      label="Открытые заказы"
      value={String(openOrders.length)}
      caption={
        readyCount > 0
          ? `${formatCount(readyCount, ['готов', 'готовы', 'готовы'])} к выдаче`
          : 'готовых нет'
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Board' })}
    />
  );
}

function TillTile(): ReactNode {
  const navigation = useNavigation();
  const shift = useOpenShift();
  const { time_zone } = useOrganisation();
  const today = useToday();
  const onPress = useHasPermission(SHIFT_VIEW_PERMISSIONS)
    ? () => navigation.navigate('Shift')
    : undefined;

  if (!shift) {
    return (
      <FigureTile
        label="Касса"
        value="Закрыта"
        valueColor="secondary"
        caption="смена не открыта"
        onPress={onPress}
      />
    );
  }

  const openingDate = getLocalDate(shift.opened_at, time_zone);
  const isFromEarlierDay = openingDate < today;

  return (
    <FigureTile
      label="Касса"
      value="Открыта"
      valueColor={isFromEarlierDay ? 'warning' : 'success'}
      caption={`с ${isFromEarlierDay ? formatDayAndMonth(openingDate) : formatTime(shift.opened_at, time_zone)}`}
      onPress={onPress}
    />
  );
}

export function StatusTiles(): ReactNode {
  return (
    <Row gap={10} align="stretch">
      <OpenOrdersTile />
      <TillTile />
    </Row>
  );
}
