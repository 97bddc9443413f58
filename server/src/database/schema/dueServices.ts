import { boolean, date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineForeignKey, definePrimaryKey, tenantColumns } from '../columns';
import { catalogueServices } from './catalogue';
import { vehicles } from './clients';

/** Derived from the orders by `refreshDueServices`, so that a list of due vehicles reads no order line. */
export const dueServices = pgTable(
  'due_services',
  {
    ...tenantColumns,
    vehicle_id: uuid().notNull(),
    service_id: uuid().notNull(),
    performed_date: date().notNull(),
    due_date: date().notNull(),
    is_reminded: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.vehicle_id, vehicles),
    defineForeignKey(table, table.service_id, catalogueServices),
    index().on(table.org_id, table.vehicle_id, table.due_date),
    index().on(table.org_id, table.due_date, table.vehicle_id),
  ],
);
