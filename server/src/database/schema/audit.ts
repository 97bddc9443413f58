import type { Details } from '@domkrat/core/api/envelope';
import { AUDIT_KINDS } from '@domkrat/core/audit/auditKinds';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { definePrimaryKey, instant, sequenceColumns, tenantColumns } from '../columns';

export interface AuditEvent {
  /** `<entity>.<past participle>`, such as `order.cancelled`. */
  action: string;
  entity_id: string;
  /** Shows the event in that order's history. */
  order_id?: string;
  details?: Details;
}

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...tenantColumns,
    ...sequenceColumns,
    employee_id: uuid(),
    action: text().notNull(),
    /** Null for an entry that the audit log omits. */
    kind: text({ enum: AUDIT_KINDS }),
    entity_id: uuid().notNull(),
    order_id: uuid(),
    details: jsonb().$type<Details>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    index()
      .on(table.org_id, table.at, table.sequence)
      .where(sql`kind is not null`),
    index()
      .on(table.org_id, table.kind, table.at, table.sequence)
      .where(sql`kind is not null`),
    index()
      .on(table.org_id, table.employee_id, table.at, table.sequence)
      .where(sql`kind is not null`),
    index()
      .on(table.org_id, table.order_id)
      .where(sql`order_id is not null`),
  ],
);
