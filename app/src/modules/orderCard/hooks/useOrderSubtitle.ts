import { formatRelativeDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { OrderStatus, WorkOrder } from '@domkrat/core/orders/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';

const LAST_EVENT_LABELS: Record<OrderStatus, string> = {
  draft: 'Составлен',
  open: 'Принят',
  ready: 'Принят',
  closed: 'Выдан',
  cancelled: 'Отменён',
};

/** Returns `Принят сегодня в 11:20`. */
export function useOrderSubtitle(order: WorkOrder): string {
  const { time_zone } = useOrganisation();
  const instant = order.closed_at ?? order.created_at;
  const date = formatRelativeDate(getLocalDate(instant, time_zone), useToday());

  return `${getEnumEntry(LAST_EVENT_LABELS, order.status, 'Оформлен')} ${date} в ${formatTime(instant, time_zone)}`;
}
