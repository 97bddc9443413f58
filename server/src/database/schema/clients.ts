import { PLATE_FORMATS } from '@domkrat/core/clients/plates';
import { CLIENT_KINDS, MESSENGERS } from '@domkrat/core/clients/schemas';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnumCheck, defineNonNegativeCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  mergeColumns,
  percent,
  syncColumns,
  tenantColumns,
} from '../columns';

export const clients = pgTable(
  'clients',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    kind: text({ enum: CLIENT_KINDS }).notNull().default('person'),
    name: text().notNull(),
    phone: text(),
    extra_phones: jsonb().$type<string[]>().notNull().default([]),
    messenger: text({ enum: MESSENGERS }).notNull(),
    address: text().notNull().default(''),
    tax_id: text().notNull().default(''),
    kpp: text().notNull().default(''),
    payment_term_days: integer(),
    service_discount_pct: percent().notNull().default(0),
    goods_discount_pct: percent().notNull().default(0),
    notes: text().notNull().default(''),
    loyalty_points: integer().notNull().default(0),
    advance_balance: kopecks().notNull().default(0),
    last_visit_at: date(),
    marketing_consent_at: instant(),
    archived: boolean().notNull().default(false),
    merged_ids: jsonb().$type<string[]>().notNull().default([]),
    /** An import finds a merged duplicate by its name here. */
    merged_names: jsonb().$type<string[]>().notNull().default([]),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),

    // Both are partial, so that a foreign key check that is planned while the table is small can
    // use only the primary key.
    index()
      .on(table.org_id, table.phone)
      .where(sql`phone is not null`),
    index()
      .on(table.org_id, table.last_visit_at, table.id)
      .where(sql`last_visit_at is not null`),
    index()
      .using('gin', table.extra_phones)
      .where(sql`extra_phones <> '[]'`),
    index()
      .using('gin', table.merged_ids)
      .where(sql`merged_ids <> '[]'`),
    index()
      .on(table.org_id, table.tax_id)
      .where(sql`tax_id <> ''`),
    defineEnumCheck(table.kind, CLIENT_KINDS),
    defineNonNegativeCheck(table.advance_balance),
  ],
);
export type ClientRow = typeof clients.$inferSelect;

export const vehicles = pgTable(
  'vehicles',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    client_id: uuid().notNull(),
    /** Empty for a vehicle without a plate. */
    plate: text().notNull(),
    plate_format: text({ enum: PLATE_FORMATS }).notNull(),
    make: text().notNull().default(''),
    model: text().notNull().default(''),
    year: integer(),
    vin: text().notNull().default(''),
    mileage: integer(),
    archived: boolean().notNull().default(false),
    merged_ids: jsonb().$type<string[]>().notNull().default([]),
    /** An import finds a merged duplicate by its plate here. */
    merged_plates: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    index().on(table.org_id, table.client_id),
    index().on(table.org_id, table.plate),
    index()
      .using('gin', table.merged_ids)
      .where(sql`merged_ids <> '[]'`),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;
