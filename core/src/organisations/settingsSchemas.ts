import { z } from 'zod';
import { patchShape } from '../api/envelope';
import {
  createTextSchema,
  nameSchema,
  notesSchema,
  percentSchema,
  phoneSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { TILL_MODES } from '../employees/permissions';
import { markupTiersSchema } from '../stock/markup';
import { isReusableSbpLink, isSbpLink, isValidInn, isValidOgrn } from './identifiers';
import { TAX_SYSTEMS, VAT_RATES } from './schemas';

/** May be empty. */
export const taxIdSchema = shortTextSchema.refine(
  (inn) => inn === '' || isValidInn(inn),
  'В ИНН ошибка. Сверьте каждую цифру: у организации их 10, у ИП — 12',
);

/** May be empty. */
export const kppSchema = shortTextSchema
  .toUpperCase()
  .regex(/^(\d{4}[\dA-Z]{2}\d{3})?$/, 'В КПП 9 знаков, например 770101001');

const accountSchema = shortTextSchema
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^(\d{20})?$/, 'В номере счёта 20 цифр');

export const sbpLinkSchema = createTextSchema(300)
  .refine(isSbpLink, 'Нужна ссылка из QR-кода СБП: https://qr.nspk.ru/…')
  .refine(
    isReusableSbpLink,
    'В этом коде указана сумма. Попросите в банке статический QR-код без суммы',
  );

export const organisationSettingsSchema = z.object({
  name: nameSchema,
  legal_name: shortTextSchema,
  tax_id: taxIdSchema,
  kpp: kppSchema,
  registration_number: shortTextSchema.refine(
    (ogrn) => ogrn === '' || isValidOgrn(ogrn),
    'В номере ошибка. Сверьте каждую цифру: в ОГРН их 13, в ОГРНИП — 15',
  ),
  address: shortTextSchema,
  phone: phoneSchema.nullable(),
  till_mode: z.enum(TILL_MODES),
  tax_system: z.enum(TAX_SYSTEMS),
  vat_rate: z.enum(VAT_RATES),
  loyalty_earn_pct: percentSchema,
  loyalty_max_pay_pct: percentSchema,
  winback_days: z
    .int('Введите число дней')
    .min(1, 'От 1 до 3650 дней')
    .max(3650, 'От 1 до 3650 дней'),
  markup_tiers: markupTiersSchema,
  warranty_text: notesSchema,
  is_tyre_storage_enabled: z.boolean(),
  sbp_link: sbpLinkSchema.nullable(),
  bank_name: shortTextSchema,
  bank_bic: shortTextSchema.regex(/^(\d{9})?$/, 'В БИК 9 цифр'),
  bank_account: accountSchema,
  correspondent_account: accountSchema,
});
export type OrganisationSettings = z.output<typeof organisationSettingsSchema>;

export const updateOrganisationSchema = z.object({
  changed_fields: organisationSettingsSchema.partial().strict(),
  ...patchShape,
});
