import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { hasAccruedPay } from '@domkrat/core/payroll/corrections';
import { useHasPermission } from '../../../sync/useCache';

export function useCanCorrectPay(order: WorkOrder): boolean {
  return useHasPermission('payroll.manage') && hasAccruedPay(order);
}
