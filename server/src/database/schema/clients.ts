import { PLATE_FORMATS } from '@domkrat/core/clients/plates';
import { MESSENGERS } from '@domkrat/core/clients/schemas';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  mergeColumns,
  syncColumns,
  tenantColumns,
} from '../columns';

export const clients = pgTable(
  'clients',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    name: text().notNull(),
    phone: text(),
    messenger: text({ enum: MESSENGERS }).notNull(),
    address: text().notNull().default(''),
    notes: text().notNull().default(''),
    loyalty_points: integer().notNull().default(0),
    last_visit_at: date(),
    marketing_consent_at: instant(),
    archived: boolean().notNull().default(false),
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
    plate: text().notNull(),
    plate_format: text({ enum: PLATE_FORMATS }).notNull(),
    make: text().notNull().default(''),
    model: text().notNull().default(''),
    year: integer(),
    vin: text().notNull().default(''),
    mileage: integer(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    index().on(table.org_id, table.client_id),
    index().on(table.org_id, table.plate),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;
