import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { hasDeliveries } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme';
import { Badge } from '../../../ui';

const STATUS_BADGES: Record<SupplierOrder['status'], { label: string; tone: Tone }> = {
  draft: { label: 'Черновик', tone: 'neutral' },
  sent: { label: 'Отправлен', tone: 'brand' },
  received: { label: 'Получен', tone: 'success' },
};

const UNKNOWN_STATUS_BADGE = { label: 'Другой статус', tone: 'neutral' } as const;

export function SupplierOrderBadge({ order }: { order: SupplierOrder }): ReactNode {
  return order.status === 'sent' && hasDeliveries(order) ? (
    <Badge label="Пришла часть" tone="warning" />
  ) : (
    <Badge {...getEnumEntry(STATUS_BADGES, order.status, UNKNOWN_STATUS_BADGE)} />
  );
}
