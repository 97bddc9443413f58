import { TILL_MODES } from '@domkrat/core/employees/permissions';
import {
  INTEGRATION_KINDS,
  INTEGRATION_STATUSES,
  TAX_SYSTEMS,
  VAT_RATES,
} from '@domkrat/core/organisations/schemas';
import { DEFAULT_MARKUP_TIERS, type MarkupTier } from '@domkrat/core/stock/markup';
import { bigint, boolean, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import { definePrimaryKey, instant, percent, syncColumns, tenantColumns } from '../columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  ...syncColumns,
  /** The counter that every write increments. `revision` is the last change of this row's settings. */
  current_revision: bigint({ mode: 'number' }).notNull().default(0),
  /** Replaced after a restore from backup, which forces a full sync on every device. */
  sync_epoch: uuid().notNull().defaultRandom(),
  /**
   * The start of the PostgreSQL server, in milliseconds, that issued `current_revision`. A restored
   * disk snapshot issues revisions again, but under a new start. A trigger maintains these three.
   */
  history_id: bigint({ mode: 'number' }).notNull().default(0),
  previous_history_id: bigint({ mode: 'number' }).notNull().default(0),
  previous_history_revision: bigint({ mode: 'number' }).notNull().default(0),
  suspended: boolean().notNull().default(false),
  name: text().notNull(),
  legal_name: text().notNull().default(''),
  tax_id: text().notNull().default(''),
  registration_number: text().notNull().default(''),
  address: text().notNull().default(''),
  phone: text(),
  time_zone: text().notNull(),
  till_mode: text({ enum: TILL_MODES }).notNull().default('mechanic'),
  tax_system: text({ enum: TAX_SYSTEMS }).notNull().default('usn_income'),
  vat_rate: text({ enum: VAT_RATES }).notNull().default('none'),
  loyalty_earn_pct: percent().notNull().default(0),
  loyalty_max_pay_pct: percent().notNull().default(30),
  winback_days: integer().notNull().default(180),
  markup_tiers: jsonb().$type<MarkupTier[]>().notNull().default(DEFAULT_MARKUP_TIERS),
  warranty_text: text().notNull().default(''),
  is_tyre_storage_enabled: boolean().notNull().default(false),
  sbp_link: text(),
  kpp: text().notNull().default(''),
  bank_name: text().notNull().default(''),
  bank_bic: text().notNull().default(''),
  bank_account: text().notNull().default(''),
  correspondent_account: text().notNull().default(''),
  created_at: instant().notNull(),
});
export type OrganisationRow = typeof organisations.$inferSelect;

export const integrations = pgTable(
  'integrations',
  {
    ...tenantColumns,
    ...syncColumns,
    kind: text({ enum: INTEGRATION_KINDS }).notNull(),
    encrypted_settings: text().notNull(),
    status: text({ enum: INTEGRATION_STATUSES }).notNull(),
    failure_reason: text(),
    status_changed_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    unique().on(table.org_id, table.kind),
    defineEnumCheck(table.status, INTEGRATION_STATUSES),
  ],
);
export type IntegrationRow = typeof integrations.$inferSelect;
