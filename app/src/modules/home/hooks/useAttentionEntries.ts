import { formatCount } from '@domkrat/core/common/numberFormat';
import { calculateOverdueAmount } from '@domkrat/core/payments/instalments/schedule';
import { listCallsToReturn } from '@domkrat/core/telephony/calls';
import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { compact } from 'es-toolkit';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import { ShoppingCartIcon } from 'phosphor-react-native/src/icons/ShoppingCart';
import { StarHalfIcon } from 'phosphor-react-native/src/icons/StarHalf';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useToday } from '../../../common/useNow';
import type { MenuEntry } from '../../../navigation/MenuSection';
import { useRows, useTable } from '../../../sync/useCache';
import { formatUnreadCount, listUnreadMessages } from '../../messages/model/unreadMessages';
import { listLinesToOrder, listLinesToPrice } from '../../parts/model/awaitedParts';
import { listOrdersWithOpenPlan } from '../../payments/model/openPlans';
import { useOpenRequests, useRequestSummary } from '../../schedule/hooks/useOpenRequests';
import { useUnstaffedBookings } from '../../schedule/hooks/useUnstaffedBookings';
import { formatUnstaffedCount } from '../../schedule/model/scheduleLabels';
import { countLowStockItems } from '../../stock/model/stockSelectors';

/** Returns an entry for each kind of pending work outside the till, the most urgent first. */
export function useAttentionEntries(): MenuEntry[] {
  const today = useToday();
  const overduePlanCount = listOrdersWithOpenPlan(useRows('work_orders')).filter(
    (order) => calculateOverdueAmount(order.instalment_plan, today) > 0,
  ).length;
  const unstaffedCount = useUnstaffedBookings().length;
  const requests = useOpenRequests();
  const requestSummary = useRequestSummary(requests);
  const missedCallCount = listCallsToReturn(useRows('calls')).length;
  const unreadMessageCount = listUnreadMessages(useRows('inbound_messages')).length;
  const lowRatingCount = useRows('reviews').length;
  const partCount = listLinesToOrder(useRows('work_orders')).length;
  const linesToPrice = listLinesToPrice(useRows('work_orders'), useTable('items'));
  const lowStockCount = countLowStockItems(useRows('items'));

  return compact<MenuEntry | false>([
    requests.length > 0 && {
      screen: 'BookingRequests',
      title: requestSummary,
      icon: GlobeIcon,
      iconTone: 'brand',
      permission: 'schedule.edit',
    },
    unstaffedCount > 0 && {
      screen: 'UnstaffedBookings',
      title: formatUnstaffedCount(unstaffedCount),
      icon: CalendarXIcon,
      iconTone: 'error',
      permission: 'schedule.edit',
    },
    partCount > 0 && {
      screen: 'Parts',
      title: `Нужно заказать ${formatCount(partCount, ['запчасть', 'запчасти', 'запчастей'])}`,
      icon: ShoppingCartIcon,
      iconTone: 'error',
      permission: 'suppliers.manage',
    },
    linesToPrice.length > 0 && {
      screen: 'Order',
      params: { orderId: linesToPrice[0]?.order_id },
      title: `${formatCount(linesToPrice.length, ['запчасть', 'запчасти', 'запчастей'])} без цены`,
      icon: TagIcon,
      iconTone: 'error',
      permission: 'suppliers.manage',
    },
    missedCallCount > 0 && {
      screen: 'CallLog',
      title: formatCount(missedCallCount, [
        'пропущенный звонок',
        'пропущенных звонка',
        'пропущенных звонков',
      ]),
      icon: PhoneXIcon,
      iconTone: 'error',
      permission: CALL_PERMISSIONS,
    },
    unreadMessageCount > 0 && {
      screen: 'Conversations',
      title: formatUnreadCount(unreadMessageCount),
      icon: ChatCircleDotsIcon,
      iconTone: 'warning',
      permission: 'clients.edit',
    },
    overduePlanCount > 0 && {
      screen: 'Debts',
      title: formatCount(overduePlanCount, [
        'долг просрочен',
        'долга просрочены',
        'долгов просрочены',
      ]),
      icon: ClockCountdownIcon,
      iconTone: 'warning',
      permission: 'till.operate',
    },
    lowRatingCount > 0 && {
      screen: 'Reviews',
      title: formatCount(lowRatingCount, ['низкая оценка', 'низкие оценки', 'низких оценок']),
      icon: StarHalfIcon,
      iconTone: 'warning',
      permission: 'marketing.manage',
    },
    lowStockCount > 0 && {
      screen: 'Tabs',
      params: { screen: 'Stock', params: { filter: 'low' } },
      title: formatCount(lowStockCount, [
        'товар заканчивается',
        'товара заканчиваются',
        'товаров заканчиваются',
      ]),
      icon: PackageIcon,
      iconTone: 'warning',
      permission: ['stock.edit', 'suppliers.manage'],
    },
  ]);
}
