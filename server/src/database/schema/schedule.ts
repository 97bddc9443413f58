import {
  ABSENCE_REASONS,
  BOOKING_STATUSES,
  type WorkingPattern,
  type WorkingPeriod,
} from '@domkrat/core/schedule/schemas';
import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  syncColumns,
  tenantColumns,
} from '../columns';
import { clients, vehicles } from './clients';
import { employees } from './employees';
import { workOrders } from './orders';

export const bays = pgTable(
  'bays',
  {
    ...tenantColumns,
    ...syncColumns,
    name: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);
export type BayRow = typeof bays.$inferSelect;

export const bookings = pgTable(
  'bookings',
  {
    ...tenantColumns,
    ...syncColumns,
    mechanic_id: uuid().notNull(),
    bay_id: uuid(),
    start: instant().notNull(),
    end: instant().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    booking_group_id: uuid(),
    order_id: uuid(),
    client_id: uuid(),
    vehicle_id: uuid(),
    contact_name: text().notNull().default(''),
    contact_phone: text(),
    vehicle_name: text().notNull().default(''),
    service_ids: uuid().array().notNull().default([]),
    notes: text().notNull().default(''),
    /** True once the booking has ended unstaffed. It stays cached while its status is `booked`. */
    is_retained: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.mechanic_id, employees),
    defineForeignKey(table, table.bay_id, bays),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.vehicle_id, vehicles),
    index().on(table.org_id, table.start),
    index('bookings_requested_index')
      .on(table.org_id, table.start)
      .where(sql`status = 'requested'`),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.booking_group_id),
    index().on(table.org_id, table.client_id, table.start),
    index()
      .on(table.org_id, table.vehicle_id)
      .where(sql`vehicle_id is not null`),
    defineEnumCheck(table.status, BOOKING_STATUSES),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** `id` is the employee's id. */
export const workingHours = pgTable(
  'working_hours',
  {
    ...tenantColumns,
    ...syncColumns,
    pattern: jsonb().$type<WorkingPattern>().notNull(),
    start_date: date(),
    end_date: date(),
    previous_periods: jsonb().$type<WorkingPeriod[]>().notNull().default([]),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.id, employees)],
);

export const absences = pgTable(
  'absences',
  {
    ...tenantColumns,
    ...syncColumns,
    employee_id: uuid().notNull(),
    start_date: date().notNull(),
    end_date: date().notNull(),
    reason: text({ enum: ABSENCE_REASONS }).notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.employee_id, employees),
    index().on(table.org_id, table.end_date),
  ],
);
