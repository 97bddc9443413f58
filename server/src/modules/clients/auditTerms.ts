import type { ClientFields } from '@domkrat/core/clients/schemas';
import { isEqual, pick } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';

const TERM_FIELDS = ['payment_term_days', 'service_discount_pct', 'goods_discount_pct'] as const;

/** Audits a changed payment term or standing discount. */
export function auditTerms(
  context: TenantWriteContext,
  id: string,
  before: ClientFields,
  after: ClientFields,
): void {
  const terms = pick(after, TERM_FIELDS);

  if (!isEqual(terms, pick(before, TERM_FIELDS))) {
    context.auditEvents.push({
      action: 'client.terms_changed',
      entity_id: id,
      details: { name: after.name, ...terms },
    });
  }
}
