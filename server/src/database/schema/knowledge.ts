import { DOC_KINDS } from '@domkrat/core/knowledge/schemas';
import { boolean, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  syncColumns,
  tenantColumns,
} from '../columns';
import { employees } from './employees';

export const docs = pgTable(
  'docs',
  {
    ...tenantColumns,
    ...syncColumns,
    kind: text({ enum: DOC_KINDS }).notNull(),
    section: text().notNull().default(''),
    title: text().notNull(),
    body: text().notNull(),
    media: text().array().notNull(),
    video_ids: text().array().notNull(),
    requires_ack: boolean().notNull(),
    version: integer().notNull(),
    required_version: integer().notNull(),
    updated_by: uuid().notNull(),
    updated_at: instant().notNull(),
    /** A deleted doc keeps its row, so its acknowledgements remain and late ones are accepted. */
    deleted_at: instant(),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.updated_by, employees)],
);
export type DocRow = typeof docs.$inferSelect;

export const acknowledgements = pgTable(
  'acknowledgements',
  {
    ...tenantColumns,
    ...syncColumns,
    doc_id: uuid().notNull(),
    employee_id: uuid().notNull(),
    version: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.doc_id, docs),
    defineForeignKey(table, table.employee_id, employees),
    uniqueIndex().on(table.org_id, table.doc_id, table.employee_id, table.version),
  ],
);
