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
  too_many_lines: `В заказе может быть не больше ${MAX_LINE_COUNT} позиций. Остальные оформите вторым заказом.`,
  too_many_order_photos: `К заказу можно приложить не больше ${MAX_PHOTO_COUNT} фото. Удалите лишние.`,
  order_total_too_large: `Сумма заказа не может превышать ${formatMoney(MAX_AMOUNT)}. Проверьте цену и количество.`,
  line_deleted: 'Эту позицию уже удалили из заказа на другом устройстве. Правка не применена.',
} satisfies CodeMessages<OrderResponseCode>;
