import type { ClientResponseCode } from '@domkrat/core/clients/contract';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { CodeMessages } from '../../../api/codeMessage';

export const clientCodeMessages: CodeMessages<ClientResponseCode> = {
  duplicate_phone: ({ name }) => `Такой телефон уже записан у клиента ${String(name)}.`,
  duplicate_plate: ({ plate }) => `Автомобиль с номером ${String(plate)} уже есть в базе.`,
  unusual_plate: ({ plate }) =>
    `Номер ${String(plate)} не похож на российский и сохранён как иностранный. Проверьте его.`,
  vehicle_identity_required: 'У автомобиля должен остаться госномер, марка или VIN.',
  unusual_vin: 'VIN сохранён, но выглядит необычно: в стандартном 17 знаков без I, O и Q.',
  order_keeps_previous_owner: ({ number }) =>
    `Заказ № ${String(number)} остался оформлен на прежнего владельца.`,
  merge_same_record: 'Эти карточки уже объединены.',
  contact_limit_reached: ({ limit }) =>
    `За день можно открыть контакты не больше ${String(limit)} клиентов. Попросите позвонить администратора.`,
  link_feedback_denied: 'По этой ссылке нельзя оставить отзыв или согласие на рассылку.',
  mileage_decreased: ({ previous_mileage }) =>
    `Пробег меньше прежнего: было ${formatNumber(Number(previous_mileage))} км.`,
};
