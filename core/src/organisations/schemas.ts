import { z } from 'zod';
import { TILL_MODES } from '../employees/permissions';
import { markupTierSchema } from '../stock/markup';

export const TAX_SYSTEMS = ['osn', 'usn_income', 'usn_income_outcome', 'patent'] as const;
export type TaxSystem = (typeof TAX_SYSTEMS)[number];

export const VAT_RATES = ['none', 'vat5', 'vat7', 'vat22'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const organisationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    legal_name: z.string(),
    tax_id: z.string(),
    kpp: z.string(),
    /** OGRN or OGRNIP. */
    registration_number: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    time_zone: z.string(),
    till_mode: z.enum(TILL_MODES),
    tax_system: z.enum(TAX_SYSTEMS),
    vat_rate: z.enum(VAT_RATES),
    loyalty_earn_pct: z.number(),
    loyalty_max_pay_pct: z.number(),
    winback_days: z.number(),
    warranty_text: z.string(),
    is_tyre_storage_enabled: z.boolean(),
    markup_tiers: z.array(markupTierSchema),
    sbp_link: z.string().nullable(),
    bank_name: z.string(),
    bank_bic: z.string(),
    bank_account: z.string(),
    correspondent_account: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.output<typeof organisationSchema>;

export const INTEGRATION_KINDS = ['fiscal_register', 'telegram', 'whatsapp', 'telephony'] as const;
export type IntegrationKind = (typeof INTEGRATION_KINDS)[number];

export const INTEGRATION_STATUSES = ['unknown', 'working', 'failing'] as const;

/** An external system that the platform manager has configured. Its secrets stay on the server. */
export const integrationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(INTEGRATION_KINDS),
    status: z.enum(INTEGRATION_STATUSES),
    /** A code defined by the integration's module. Set while `status` is `failing`. */
    failure_reason: z.string().nullable(),
    status_changed_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Integration' });
export type Integration = z.output<typeof integrationSchema>;
