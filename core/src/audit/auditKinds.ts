import { isPlainObject } from 'es-toolkit';
import type { Details } from '../api/envelope';
import type { Permission } from '../employees/permissions';

export const AUDIT_KINDS = [
  'discount',
  'deletion',
  'refund',
  'stock',
  'team',
  'price',
  'client',
  'account',
  'till',
  'expense',
  'payroll',
  'settings',
] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

/** The actions that the audit log lists. Routine actions appear only in an order's history. */
export const AUDIT_KIND_ACTIONS: Record<AuditKind, readonly string[]> = {
  discount: [
    'order.discount_changed',
    'order.total_rounded',
    'order.lines_discounted',
    'order.lines_updated',
    'order_line.updated',
  ],
  deletion: [
    'order_line.deleted',
    'order.cancelled',
    'inspection.removed',
    'supplier_order.deleted',
    'doc.deleted',
    'booking_request.cancelled',
  ],
  refund: ['payment.refunded', 'payment.corrected'],
  stock: [
    'stock.adjusted',
    'stock.written_off',
    'stocktake.posted',
    'item.cost_corrected',
    'order_line.cost_changed',
    'tyre_set.updated',
    'tyre_set.released',
    'tyre_set.cancelled',
    'tyre_set.restored',
  ],
  team: [
    'employee.created',
    'employee.renamed',
    'employee.login_changed',
    'employee.access_changed',
    'employee.deactivated',
    'employee.reactivated',
    'device.signed_out',
  ],
  price: ['item.price_changed', 'service.repriced'],
  client: [
    'client.terms_changed',
    'client.merged',
    'vehicle.merged',
    'client.contacts_viewed',
    'dispatcher_link.issued',
    'dispatcher_link.revoked',
  ],
  account: [
    'invoice.created',
    'invoice.cancelled',
    'bank_transfer.recorded',
    'bank_transfer.reversed',
    'advance.repaid',
    'debt.written_off',
    'debt.restored',
    'opening_balance.created',
    'opening_debt.cancelled',
    'past_orders.removed',
    'points.adjusted',
  ],
  till: [
    'shift.opened',
    'shift.closed',
    'cash.deposited',
    'cash.collected',
    'money_write.discarded',
    'receipt.resolved',
    'receipt.duplicate_reversed',
    'receipt.confirmed_new',
    'unmatched_receipt.attached',
    'unmatched_receipt.dismissed',
    'unmatched_receipt.reopened',
    'marking_code.replaced',
    'marking_exemption.granted',
    'item.unmarked',
  ],
  expense: [
    'expense.created',
    'expense.reversed',
    'supplier_entry.created',
    'supplier_entry.reversed',
  ],
  payroll: [
    'employee.pay_terms_changed',
    'item.promo_changed',
    'order_line.reassigned',
    'order.pay_corrected',
    'pay_entry.created',
    'pay_entry.confirmed',
    'pay_entry.reversed',
  ],
  settings: [
    'organisation.updated',
    'online_booking.updated',
    'inspection_template.created',
    'inspection_template.updated',
    'import.completed',
  ],
};

/** What a viewer needs in addition to `team.manage`, which opens the log. */
const KIND_PERMISSIONS: Partial<Record<AuditKind, Permission>> = {
  account: 'finance.view',
  till: 'finance.view',
  expense: 'finance.view',
  payroll: 'payroll.manage',
  settings: 'settings.manage',
};

export function listVisibleAuditKinds(permissions: ReadonlySet<Permission>): AuditKind[] {
  return AUDIT_KINDS.filter((kind) => permissions.has(KIND_PERMISSIONS[kind] ?? 'team.manage'));
}

function hasPricingField(fields: unknown): boolean {
  return isPlainObject(fields) && ('discount_pct' in fields || 'price' in fields);
}

/** Returns null for an event that the log omits, such as a line edit that keeps the price. */
export function getAuditKind(event: { action: string; details?: Details }): AuditKind | null {
  const { action, details } = event;
  if (action === 'order.lines_updated' && !hasPricingField(details)) return null;
  if (action === 'order_line.updated' && !hasPricingField(details?.after)) return null;

  return AUDIT_KINDS.find((kind) => AUDIT_KIND_ACTIONS[kind].includes(action)) ?? null;
}
