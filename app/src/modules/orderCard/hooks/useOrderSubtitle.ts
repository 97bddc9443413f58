import { formatRelativeDate, formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { getIntakeTime } from '@domkrat/core/orders/acceptance';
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

/** Returns `Принят сегодня в 11:20 · до 17:00`. */
export function useOrderSubtitle(order: WorkOrder): string {
  const { time_zone } = useOrganisation();
  const today = useToday();

  function formatDeadline(instant: string): string {
    const date = getLocalDate(instant, time_zone);
    const time = formatTime(instant, time_zone);
    return date === today
      ? `до\u00A0${time}`
      : `срок ${formatRelativeDate(date, today)} в\u00A0${time}`;
  }

  const eventLabel =
    order.kind === 'counter_sale'
      ? 'Оформлена'
      : getEnumEntry(LAST_EVENT_LABELS, order.status, 'Оформлен');
  const eventTime = order.closed_at ?? getIntakeTime(order);
  const eventDate = formatRelativeDate(getLocalDate(eventTime, time_zone), today);

  return joinDetails([
    `${eventLabel} ${eventDate} в ${formatTime(eventTime, time_zone)}`,
    order.status === 'open' && order.promised_at && formatDeadline(order.promised_at),
  ]);
}
