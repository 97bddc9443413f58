import type { EarlierPrice, PackageLine } from '@domkrat/core/catalogue/schemas';
import { UNITS } from '@domkrat/core/common/quantity';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineNonNegativeCheck } from '../checks';
import {
  definePrimaryKey,
  kopecks,
  mergeColumns,
  quantity,
  syncColumns,
  tenantColumns,
} from '../columns';

export const catalogueServices = pgTable(
  'services',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    name: text().notNull(),
    unit: text({ enum: UNITS }).notNull().default('piece'),
    price: kopecks().notNull(),
    earlier_prices: jsonb().$type<EarlierPrice[]>().notNull().default([]),
    labour_hours: quantity().notNull().default(0),
    interval_months: integer(),
    interval_km: integer(),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table), defineNonNegativeCheck(table.price)],
);
export type ServiceRow = typeof catalogueServices.$inferSelect;

export const servicePackages = pgTable(
  'service_packages',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    name: text().notNull(),
    lines: jsonb().$type<PackageLine[]>().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);
export type PackageRow = typeof servicePackages.$inferSelect;
