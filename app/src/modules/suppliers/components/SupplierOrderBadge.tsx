import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { hasDeliveries } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';

export function SupplierOrderBadge({ order }: { order: SupplierOrder }): ReactNode {
  if (order.status === 'draft') return <Badge label="Черновик" tone="neutral" />;
  if (order.status === 'received') return <Badge label="Получен" tone="success" />;
  return hasDeliveries(order) ? (
    <Badge label="Пришла часть" tone="warning" />
  ) : (
    <Badge label="Отправлен" />
  );
}
