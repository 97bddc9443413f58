import { RECOMMENDATION_STATUSES, type Offer } from '@domkrat/core/recommendations/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  mergeColumns,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { clients, vehicles } from './clients';
import { workOrders } from './orders';

export const recommendations = pgTable(
  'recommendations',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    ...sequenceColumns,
    order_id: uuid().notNull(),
    /** Always the order's vehicle. Phones need it after the order has left their cache. */
    vehicle_id: uuid(),
    /** One value, so that a merge never combines the name of one edit with the price of another. */
    offer: jsonb().$type<Offer>().notNull(),
    comment: text().notNull().default(''),
    photos: text().array().notNull().default([]),
    status: text({ enum: RECOMMENDATION_STATUSES }).notNull().default('pending'),
    /** True when it comes from a `critical` check, directly or as a copy. */
    is_urgent: boolean().notNull().default(false),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
    answered_at: instant(),
    answered_by_client_id: uuid(),
    answer_recorded_by: uuid(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.vehicle_id, vehicles),
    defineForeignKey(table, table.answered_by_client_id, clients),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.created_at),
    index()
      .on(table.org_id, table.answered_by_client_id)
      .where(sql`answered_by_client_id is not null`),
    index()
      .on(table.org_id, table.vehicle_id)
      .where(sql`vehicle_id is not null`),
    index('recommendations_declined_urgent_index')
      .on(table.org_id, table.answered_at, table.sequence)
      .where(sql`is_urgent and status = 'declined'`),
    defineEnumCheck(table.status, RECOMMENDATION_STATUSES),
  ],
);
export type RecommendationRow = typeof recommendations.$inferSelect;
