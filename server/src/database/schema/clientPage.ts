import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineForeignKey, definePrimaryKey, instant, tenantColumns } from '../columns';
import { clients } from './clients';
import { workOrders } from './orders';

export const orderLinks = pgTable(
  'order_links',
  {
    ...tenantColumns,
    token_hash: text().notNull().unique(),
    order_id: uuid().notNull(),
    /** The recipient. The link stops working when the order moves to another client. */
    client_id: uuid().notNull(),
    /** True for a link that takes a review and a consent as the client's own. */
    accepts_feedback: boolean().notNull().default(false),
    expires_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.client_id, clients),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.client_id),
  ],
);

/** Valid until it is deleted. A client has several only after a merge. */
export const dispatcherLinks = pgTable(
  'dispatcher_links',
  {
    ...tenantColumns,
    token_hash: text().notNull().unique(),
    /** Lets the shop send the same link again. */
    encrypted_token: text().notNull(),
    client_id: uuid().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    index().on(table.org_id, table.client_id),
  ],
);
