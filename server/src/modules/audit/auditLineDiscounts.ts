import type { OrderLine } from '@domkrat/core/orders/schemas';
import { pick } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';

/** Audits the discounts that new lines already have. All of `lines` belong to one order. */
export function auditLineDiscounts(context: TenantWriteContext, lines: readonly OrderLine[]): void {
  const discountedLines = lines.filter((line) => line.discount_pct > 0);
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
