import type { Details } from '@domkrat/core/api/envelope';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatInstant } from '../../../sync/fieldFormats';
import type { Tables } from '../../../sync/tables';

function describeBooking({ start, mechanic_name }: Details, tables: Tables): string[] {
  const startText = formatInstant(String(start), tables);
  return [joinDetails([startText, typeof mechanic_name === 'string' && mechanic_name])];
}

export const scheduleActionDescriptions: ActionDescriptions = {
  'booking.created': ['Создана запись', describeBooking],
  'booking.moved': ['Запись перенесена', describeBooking],
  'booking.arrived': ['Клиент приехал по записи', describeBooking],
  'booking.missed': ['Клиент не приехал', describeBooking],
  'booking.cancelled': ['Запись отменена', describeBooking],
  'booking.restored': ['Запись восстановлена', describeBooking],
  'booking_request.cancelled': ['Заявка с сайта отменена', describeBooking],
};
