import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineForeignKey, definePrimaryKey, instant, tenantColumns } from '../columns';
import { employees } from './employees';

/** The last code sent to each login. */
export const verificationCodes = pgTable('verification_codes', {
  login: text().primaryKey(),
  code_hash: text().notNull(),
  attempt_count: integer().notNull(),
  expires_at: instant().notNull(),
});

/** One signed-in phone. Deleting the row signs it out. */
export const deviceSessions = pgTable(
  'device_sessions',
  {
    ...tenantColumns,
    employee_id: uuid().notNull(),
    device_name: text().notNull(),
    app_version: text().notNull(),
    /** Null until the phone registers it. Only tokens stored here receive pushes. */
    push_token: text(),
    created_at: instant().notNull(),
    refreshed_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.employee_id, employees),
    index().on(table.org_id, table.employee_id),
  ],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    refresh_token_hash: text().primaryKey(),
    access_token_hash: text().notNull().unique(),
    /** The refresh token that was exchanged for this pair. */
    predecessor_hash: text(),
    org_id: uuid().notNull(),
    session_id: uuid().notNull(),
    issued_at: instant().notNull(),
  },
  (table) => [
    defineForeignKey(table, table.session_id, deviceSessions).onDelete('cascade'),
    index().on(table.org_id, table.session_id),
  ],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
