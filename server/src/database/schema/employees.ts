import { ROLES, type PermissionOverrides } from '@domkrat/core/employees/permissions';
import type { InactiveInterval, ReplacedBasePay } from '@domkrat/core/payroll/employment';
import { sql } from 'drizzle-orm';
import { boolean, date, foreignKey, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import {
  definePrimaryKey,
  instant,
  kopecks,
  percent,
  syncColumns,
  tenantColumns,
} from '../columns';
import { organisations } from './organisations';

export const employees = pgTable(
  'employees',
  {
    ...tenantColumns,
    ...syncColumns,
    /** Identifies the employee to the push relay. Unlike `id`, it is unique across organisations. */
    auth_user_id: text()
      .notNull()
      .default(sql`gen_random_uuid()`),
    name: text().notNull(),
    phone: text(),
    email: text(),
    role: text({ enum: ROLES }).notNull(),
    permissions: jsonb().$type<PermissionOverrides>().notNull().default({}),
    active: boolean().notNull().default(true),
    inactive_intervals: jsonb().$type<InactiveInterval[]>().notNull().default([]),
    hired_on: date().notNull().defaultNow(),
    service_rate_pct: percent().notNull().default(0),
    turnover_rate_pct: percent().notNull().default(0),
    monthly_base_pay: kopecks().notNull().default(0),
    base_pay_history: jsonb().$type<ReplacedBasePay[]>().notNull().default([]),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    foreignKey({ columns: [table.org_id], foreignColumns: [organisations.id] }),
    // A login identifies one active employee in each organisation.
    uniqueIndex()
      .on(table.phone, table.org_id)
      .where(sql`active`),
    uniqueIndex()
      .on(table.email, table.org_id)
      .where(sql`active`),
  ],
);
export type EmployeeRow = typeof employees.$inferSelect;
