import { hasOwnDiscount, type Discounts } from '@domkrat/core/orders/discounts';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { pick } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';

/** Audits the discounts of an order's new `lines`, except those that come from the order. */
export function auditLineDiscounts(
  context: TenantWriteContext,
  order: Discounts,
  lines: readonly OrderLine[],
): void {
  const discountedLines = lines.filter(
    (line) => line.discount_pct > 0 && hasOwnDiscount(line, order),
  );
  const orderId = discountedLines[0]?.order_id;

  if (orderId) {
    context.auditEvents.push({
      action: 'order.lines_discounted',
      entity_id: orderId,
      order_id: orderId,
      details: { lines: discountedLines.map((line) => pick(line, ['name', 'discount_pct'])) },
    });
  }
}
