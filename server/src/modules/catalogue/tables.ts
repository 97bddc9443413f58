import { UNITS } from '@domkrat/core/common/quantity';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import {
  definePrimaryKey,
  kopecks,
  quantity,
  syncColumns,
  tenantColumns,
} from '../../database/columns';

export const catalogueServices = pgTable(
  'services',
  {
    ...tenantColumns,
    ...syncColumns,
    name: text().notNull(),
    unit: text({ enum: UNITS }).notNull().default('piece'),
    price: kopecks().notNull(),
    labour_hours: quantity().notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);
