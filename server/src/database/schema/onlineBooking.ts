import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineForeignKey, definePrimaryKey, instant, tenantColumns } from '../columns';
import { bookings } from './schedule';

export const onlineBookingSettings = pgTable(
  'online_booking_settings',
  {
    ...tenantColumns,
    /** The public part of the page's URL. It never changes, because shops print it. */
    token: text().notNull().unique(),
    is_enabled: boolean().notNull(),
    service_ids: uuid().array().notNull(),
  },
  (table) => [definePrimaryKey(table), unique().on(table.org_id)],
);

/** `id` is the booking's id. */
export const bookingRequests = pgTable(
  'booking_requests',
  {
    ...tenantColumns,
    token_hash: text().notNull().unique(),
    /** A keyed hash of the visitor's network address. */
    address_hash: text().notNull(),
    /** The time of the submission, which includes the consent to process personal data. */
    consent_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.id, bookings),
    index().on(table.org_id, table.address_hash, table.consent_at),
  ],
);
