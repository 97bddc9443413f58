import { REVIEW_SOURCES } from '@domkrat/core/marketing/schemas';
import { CAMPAIGN_TEMPLATES, SKIP_REASONS } from '@domkrat/core/marketing/winbackSchemas';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { clients } from './clients';
import { employees } from './employees';
import { workOrders } from './orders';

export const reviews = pgTable(
  'reviews',
  {
    ...tenantColumns,
    ...syncColumns,
    ...sequenceColumns,
    order_id: uuid(),
    // The next three columns are copied from the order, which cannot change after its handover.
    order_number: integer(),
    client_id: uuid(),
    mechanic_ids: uuid().array().notNull().default([]),
    rating: integer().notNull(),
    text: text().notNull().default(''),
    source: text({ enum: REVIEW_SOURCES }).notNull(),
    /** True when an employee entered the review. The client never sees it. */
    is_private: boolean()
      .notNull()
      .generatedAlwaysAs(sql`source not in ('client_page', 'telegram', 'whatsapp')`),
    /** The rating that the client replaced. */
    previous_rating: integer(),
    created_at: instant().notNull(),
    handled_at: instant(),
    handled_by: uuid(),
    handling_note: text().notNull().default(''),
    /** Staff were notified of a low rating since the review was last handled. */
    is_notified: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.handled_by, employees),
    unique().on(table.org_id, table.order_id, table.is_private),
    index().on(table.org_id, table.created_at, table.sequence),
    index().on(table.org_id, table.rating),
    index()
      .on(table.org_id, table.client_id)
      .where(sql`client_id is not null`),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;

/** The number of `reviews` per rating, kept by `addToReviewCounts`. */
export const reviewCounts = pgTable(
  'review_counts',
  {
    org_id: uuid().notNull(),
    /** Null for the count of all reviews. */
    mechanic_id: uuid(),
    rating: integer().notNull(),
    review_count: integer().notNull(),
  },
  (table) => [unique().on(table.org_id, table.mechanic_id, table.rating).nullsNotDistinct()],
);

export const mapLinks = pgTable('map_links', {
  org_id: uuid().primaryKey(),
  yandex: text().notNull(),
  two_gis: text().notNull(),
  google: text().notNull(),
});

/** One bulk send. Its messages are the `message_logs` rows with this `campaign_id`. */
export const winbackCampaigns = pgTable(
  'winback_campaigns',
  {
    ...tenantColumns,
    ...sequenceColumns,
    template: text({ enum: CAMPAIGN_TEMPLATES }).notNull().default('winback'),
    /** The selected clients who have neither a message nor a skip yet. */
    pending_client_ids: uuid().array().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [definePrimaryKey(table), index().on(table.org_id, table.created_at, table.sequence)],
);

export const winbackSkips = pgTable(
  'winback_skips',
  {
    ...tenantColumns,
    campaign_id: uuid().notNull(),
    client_id: uuid().notNull(),
    reason: text({ enum: SKIP_REASONS }).notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.campaign_id, winbackCampaigns),
    defineForeignKey(table, table.client_id, clients),
    index().on(table.org_id, table.campaign_id),
    index().on(table.org_id, table.client_id),
  ],
);
