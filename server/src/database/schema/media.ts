import { MEDIA_KINDS } from '@domkrat/core/media/schemas';
import { bigint, boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { definePrimaryKey, instant, tenantColumns } from '../columns';
import { organisations } from './organisations';

/** A row exists only for a complete file, whose content never changes. */
export const mediaFiles = pgTable(
  'media_files',
  {
    ...tenantColumns,
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    content_type: text().notNull(),
    byte_count: integer().notNull(),
    /** True for a video that 1.0.0 stored with its location, until its first download. */
    has_metadata: boolean().notNull().default(false),
    created_by: uuid(),
    created_at: instant().notNull(),
    /** True once the cleanup or the trigger `mark_referenced_media` has seen a reference. */
    was_referenced: boolean().notNull().default(false),
    /** When the cleanup first found that no record refers to the file. */
    unreferenced_since: instant(),
  },
  (table) => [definePrimaryKey(table)],
);

export const mediaQuotas = pgTable('media_quotas', {
  org_id: uuid()
    .primaryKey()
    .references(() => organisations.id),
  /** Null selects the server's default. */
  quota_megabytes: integer(),
  used_byte_count: bigint({ mode: 'number' }).notNull().default(0),
});
