import { compact } from 'es-toolkit';
import { getDefaultMessenger, type Client, type ClientFields } from './schemas';

/** Fills each field that a new client's input omits. */
export function applyClientDefaults(
  fields: Partial<ClientFields> & Pick<ClientFields, 'name'>,
): ClientFields {
  return {
    kind: fields.kind ?? 'person',
    name: fields.name,
    phone: fields.phone ?? null,
    extra_phones: fields.extra_phones ?? [],
    messenger: fields.messenger ?? getDefaultMessenger(fields.phone),
    address: fields.address ?? '',
    tax_id: fields.tax_id ?? '',
    kpp: fields.kpp ?? '',
    payment_term_days: fields.payment_term_days ?? null,
    service_discount_pct: fields.service_discount_pct ?? 0,
    goods_discount_pct: fields.goods_discount_pct ?? 0,
    notes: fields.notes ?? '',
    marketing_consent_at: fields.marketing_consent_at ?? null,
  };
}

/** A client's first phone selects the default messenger, unless `changes` names a messenger. */
export function addDefaultMessenger<Changes extends Partial<ClientFields>>(
  client: Pick<Client, 'phone' | 'messenger'>,
  changes: Changes,
): Changes {
  return changes.phone && client.phone === null && client.messenger === 'none'
    ? { ...changes, messenger: changes.messenger ?? getDefaultMessenger(changes.phone) }
    : changes;
}

/** Returns the main phone first. */
export function listClientPhones({
  phone,
  extra_phones = [],
}: Partial<Pick<Client, 'phone' | 'extra_phones'>>): string[] {
  return compact([phone, ...extra_phones]);
}

export function getPhoneSuffix(phone: string | null): string | null {
  return phone?.slice(-4) ?? null;
}
