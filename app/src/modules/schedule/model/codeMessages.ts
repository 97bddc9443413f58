import { formatDayAndMonth, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { ScheduleResponseCode } from '@domkrat/core/schedule/contract';
import { overlapDetailsSchema, type OverlapDetails } from '@domkrat/core/schedule/schemas';
import { compact } from 'es-toolkit';
import type { CodeMessages } from '../../../api/codeMessage';
import { formatSlotTimes, NO_FREE_TIME_MESSAGE } from './scheduleLabels';

function formatOverlap(details: OverlapDetails): string {
  const { conflicting_booking: booking, resource_name, free_slots, time_zone } = details;
  const bookingText = compact([formatSlotTimes(booking, time_zone), booking.client_name]);
  const [slot] = free_slots;
  const advice = slot
    ? `Свободно ${formatDayAndMonth(getLocalDate(slot.start, time_zone))} в ${formatTime(slot.start, time_zone)}.`
    : 'Выберите другое время.';

  return `${resource_name}: уже есть запись ${bookingText.join(', ')}. ${advice}`;
}

export const scheduleCodeMessages: CodeMessages<ScheduleResponseCode> = {
  booking_overlap: (details) => formatOverlap(overlapDetailsSchema.parse(details)),
  booking_interval_invalid: 'Конец записи должен быть позже начала.',
  booking_too_long: 'Запись не может быть длиннее суток. Разбейте работу на части.',
  booking_mechanic_inactive: ({ name }) =>
    `${String(name)} сейчас не принимает записи. Выберите другого механика.`,
  booking_bay_archived: 'Этот пост в архиве. Выберите другой.',
  booking_order_finished: 'Заказ уже выдан или отменён. Запишите клиента без заказа.',
  booking_vehicle_mismatch: 'У автомобиля другой владелец. Выберите клиента заново.',
  booking_vehicle_required: 'Укажите автомобиль, чтобы открыть заказ.',
  booking_already_arrived: 'Клиент уже приехал, по записи открыт заказ.',
  booking_not_active: 'Запись отменена или отмечена «Не приехал». Сначала восстановите её.',
  booking_plan_outdated: 'Расписание только что изменилось. Проверьте время и повторите.',
  booking_no_free_time: NO_FREE_TIME_MESSAGE,
  booking_request_closed:
    'Заявка отменена, или её время прошло. Позвоните клиенту и запишите его заново.',
  booking_request_confirmed:
    'Эту заявку уже подтвердили. Если принять клиента не получится, позвоните ему и отмените запись.',
  bay_name_taken: ({ name }) => `Пост «${String(name)}» уже есть. Выберите другое название.`,
  outside_working_hours: ({ name }) =>
    `Запись сохранена, но ${String(name)} в это время не работает.`,
};
