import { CHECK_STATUSES, type CheckResult } from '@domkrat/core/inspections/schemas';
import type { TemplateSection } from '@domkrat/core/inspections/templateSchemas';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  mergeColumns,
  quantity,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { catalogueServices } from './catalogue';
import { vehicles } from './clients';
import { workOrders } from './orders';

export const inspectionTemplates = pgTable(
  'inspection_templates',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    name: text().notNull(),
    sections: jsonb().$type<TemplateSection[]>().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);

export const inspections = pgTable(
  'inspections',
  {
    ...tenantColumns,
    ...syncColumns,
    order_id: uuid().notNull(),
    template_id: uuid().notNull(),
    name: text().notNull(),
    is_removed: boolean().notNull().default(false),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
    /** Each change of a check sets it, which syncs the inspection with its checks. */
    updated_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.template_id, inspectionTemplates),
    index().on(table.org_id, table.order_id),
  ],
);
export type InspectionRow = typeof inspections.$inferSelect;

export const inspectionChecks = pgTable(
  'inspection_checks',
  {
    ...tenantColumns,
    ...mergeColumns,
    ...sequenceColumns,
    inspection_id: uuid().notNull(),
    section_name: text().notNull(),
    name: text().notNull(),
    measurement_unit: text().notNull().default(''),
    service_id: uuid(),
    status: text({ enum: CHECK_STATUSES }).notNull().default('unchecked'),
    measurement: quantity(),
    comment: text().notNull().default(''),
    photos: text().array().notNull().default([]),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.inspection_id, inspections),
    defineForeignKey(table, table.service_id, catalogueServices),
    index().on(table.org_id, table.inspection_id),
    defineEnumCheck(table.status, CHECK_STATUSES),
  ],
);
export type InspectionCheckRow = typeof inspectionChecks.$inferSelect;

/** Derived from the checks, so that a phone has them offline. `id` is the vehicle's id. */
export const checkHistories = pgTable(
  'check_histories',
  {
    ...tenantColumns,
    ...syncColumns,
    results: jsonb().$type<CheckResult[]>().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.id, vehicles)],
);
