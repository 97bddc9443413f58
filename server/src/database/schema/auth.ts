import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { employees } from './employees';

/** `id` is the `request_id` of the API. */
export const verificationCodes = pgTable(
  'verification_codes',
  {
    id: uuid().primaryKey(),
    ...sequenceColumns,
    login: text().notNull(),
    requester_key: text().notNull(),
    has_device_token: boolean().notNull(),
    code_hash: text().notNull(),
    attempt_count: integer().notNull().default(0),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.login, table.requester_key)],
);

/** One verified code on one phone. Only the holders of its refresh tokens know `id`. */
export const signIns = pgTable('sign_ins', {
  id: uuid().primaryKey(),
  /** The verified login. Null if 1.0.0 signed in an employee who has both a phone and an email. */
  login: text(),
  /** The organisations that signed this phone out. Returning to one takes a new code. */
  revoked_org_ids: jsonb().$type<string[]>().notNull().default([]),
});
export type SignInRow = typeof signIns.$inferSelect;

/** Keyed by login, so that a director who enters another person's login cannot change it. */
export const lastUsedOrganisations = pgTable('last_used_organisations', {
  login: text().primaryKey(),
  org_id: uuid().notNull(),
});

/** A sign-in's access to one organisation. */
export const deviceSessions = pgTable(
  'device_sessions',
  {
    ...tenantColumns,
    employee_id: uuid().notNull(),
    sign_in_id: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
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
    index().on(table.sign_in_id),
  ],
);
export type DeviceSessionRow = typeof deviceSessions.$inferSelect;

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
