import type { ActionDescriptions } from '../../../common/actionDescriptions';

export const onlineBookingActionDescriptions: ActionDescriptions = {
  'online_booking.updated': [
    'Изменена онлайн-запись',
    ({ is_enabled, service_count }) => [
      is_enabled ? `Включена, работ: ${String(service_count)}` : 'Выключена',
    ],
  ],
};
