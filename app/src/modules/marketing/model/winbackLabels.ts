import { formatCount } from '@domkrat/core/common/numberFormat';
import type { SkipReason } from '@domkrat/core/marketing/winbackSchemas';

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  not_listed: 'Недавний визит или клиент в архиве',
  no_tyre_set: 'Шин на хранении уже нет',
  open_order: 'Автомобиль сейчас в работе',
  future_booking: 'Уже есть запись',
  no_consent: 'Нет согласия на рассылку',
  recently_messaged: 'Писали за последние 30 дней',
};

/** Formats as `12 клиентам`. */
export function formatRecipientCount(clientCount: number): string {
  return formatCount(clientCount, ['клиенту', 'клиентам', 'клиентам']);
}
