import { applyClientDefaults } from '@domkrat/core/clients/clientFields';
import { clientFieldsSchema, type Client, type ClientFields } from '@domkrat/core/clients/schemas';
import { percentSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { compact, pick, uniq } from 'es-toolkit';
import { z } from 'zod';
import { allowBlank, pickChangedFields } from '../../../common/formValues';

const SOLE_TRADER_TAX_ID_LENGTH = 12;

const discountSchema = percentSchema.nullable().transform((percent) => percent ?? 0);

export const clientFormSchema = clientFieldsSchema
  .extend({
    phone: allowBlank(phoneSchema),
    extra_phones: z.array(z.object({ phone: allowBlank(phoneSchema) })),
    service_discount_pct: discountSchema,
    goods_discount_pct: discountSchema,
  })
  .refine(({ tax_id, kpp }) => tax_id.length !== SOLE_TRADER_TAX_ID_LENGTH || kpp === '', {
    path: ['kpp'],
    error: 'У ИП нет КПП',
  });

export type ClientFormValues = z.input<typeof clientFormSchema>;

/** `initialPhone` fills the form of a new client. */
export function buildClientFormValues(
  client: Client | undefined,
  initialPhone?: string,
): ClientFormValues {
  const fields = applyClientDefaults(client ?? { name: '', phone: initialPhone });

  return {
    ...fields,
    phone: fields.phone ? formatPhone(fields.phone) : '',
    extra_phones: fields.extra_phones.map((phone) => ({ phone: formatPhone(phone) })),
    // Without a phone, `none` is a default and not the client's choice.
    messenger: !fields.phone && fields.messenger === 'none' ? 'whatsapp' : fields.messenger,
    service_discount_pct: fields.service_discount_pct || null,
    goods_discount_pct: fields.goods_discount_pct || null,
  };
}

/** The form hides these fields for a person. A stored person keeps them; a former company does not. */
export function resetCompanyValues(
  values: ClientFormValues,
  client: Client | undefined,
): ClientFormValues {
  if (values.kind !== 'person') {
    return values;
  }

  const personValues = buildClientFormValues(client?.kind === 'person' ? client : undefined);
  return { ...values, ...pick(personValues, ['tax_id', 'kpp', 'payment_term_days']) };
}

/** Drops blank and repeated phones. The first remaining one is the main phone. */
export function buildClientFields(values: z.output<typeof clientFormSchema>): ClientFields {
  const phones = [values, ...values.extra_phones].map((entry) => entry.phone);
  const [phone = null, ...extra_phones] = uniq(compact(phones));
  const messenger = !phone && values.messenger === 'whatsapp' ? 'none' : values.messenger;

  return { ...values, phone, extra_phones, messenger };
}

export function pickClientChanges(fields: ClientFields, client: Client): Partial<ClientFields> {
  const changes = pickChangedFields(fields, client);

  // A first phone that is sent without a messenger selects the default one.
  return changes.phone && !client.phone ? { ...changes, messenger: fields.messenger } : changes;
}
