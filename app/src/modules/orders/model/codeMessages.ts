import { MAX_AMOUNT } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import type { OrderResponseCode } from '@domkrat/core/orders/contract';
import { MAX_LINE_COUNT } from '@domkrat/core/orders/inputSchemas';
import type { CodeMessages } from '../../../api/codeMessage';

export const orderCodeMessages = {
  order_closed: 'Заказ уже выдан и закрыт. Новые работы и запчасти оформите отдельным заказом.',
  order_cancelled: 'Заказ отменён. Если работы всё же нужны, оформите новый заказ.',
  handover_required: 'Чтобы выдать автомобиль, откройте заказ и оформите выдачу.',
  order_client_locked: 'По заказу уже есть оплата или списаны баллы, поэтому клиента не сменить.',
  order_has_payments: 'По заказу внесены деньги. Сначала оформите возврат, затем отмените заказ.',
  order_has_no_client: 'Это продажа без клиента, а для этого действия нужен клиент.',
  vehicle_client_mismatch: 'Автомобиль записан на другого клиента. Выберите автомобиль заново.',
  promised_before_intake: 'Срок готовности не может быть раньше приёмки. Выберите время позже.',
  original_order_not_closed:
    'Гарантийный ремонт оформляют по выданному заказу. Пока он не выдан, добавьте работы в него.',
  warranty_discount_fixed:
    'Гарантийный ремонт бесплатный. Платные работы оформите отдельным заказом.',
  target_exceeds_total: 'Округлить можно только в меньшую сторону. Введите сумму не больше итога.',
  order_total_changed:
    'Сумму заказа изменили на другом устройстве. Проверьте заказ и округлите его заново.',
  rounding_cleared: 'С изменённой позиции снято округление. Если нужно, округлите итог заново.',
  too_many_lines: `В заказе может быть не больше ${MAX_LINE_COUNT} позиций. Остальные оформите вторым заказом.`,
  too_many_order_photos: `К заказу можно приложить не больше ${MAX_PHOTO_COUNT} фото. Удалите лишние.`,
  order_total_too_large: `Сумма заказа не может превышать ${formatMoney(MAX_AMOUNT)}. Проверьте цену и количество.`,
  goods_line_not_shareable: 'Разделить между механиками можно только работу. Выберите одного.',
  line_deleted: 'Эту позицию уже удалили из заказа на другом устройстве. Правка не применена.',
} satisfies CodeMessages<OrderResponseCode>;
