import {
  bigint,
  customType,
  foreignKey,
  jsonb,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';

const UTC_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;

/** Converts PostgreSQL's `2027-01-08 05:00:00.12+00` to ISO 8601. */
export function convertToIsoText(text: string): string {
  // Rearranging the text is several times faster than parsing and formatting a Date.
  const match = UTC_TIMESTAMP_PATTERN.exec(text);
  if (!match) {
    return new Date(text).toISOString();
  }

  const [, date, time, fraction = ''] = match;
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

/** A timestamptz that is read and written as an ISO 8601 string, as in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: convertToIsoText,
});

/** Integer kopecks. */
export const kopecks = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const quantity = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(14, 3)',
  fromDriver: Number,
});

export const percent = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(5, 2)',
  fromDriver: Number,
});

export const tenantColumns = {
  org_id: uuid('org_id').notNull(),
  id: uuid('id').notNull().defaultRandom(),
};

/** Marks a table that `GET /sync` delivers. A trigger sets the value and records the change. */
export const syncColumns = {
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
};

/** Orders the rows that one transaction inserts, since they share a timestamp. */
export const sequenceColumns = {
  sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
};

export interface FieldEdit {
  edited_at: string;
  revision: number;
  session_id: string | null;
  /** Absent when no employee made the edit, and in edits stored by release 1.0.0. */
  employee_id?: string;
  /** The phones of the last text that lost a conflict. Its author may send them back masked. */
  losing_phones?: string[];
}
export type FieldEdits = Partial<Record<string, FieldEdit>>;

/** For a table that is edited offline: the last accepted edit of each field. See `mergePatch`. */
export const mergeColumns = {
  field_edits: jsonb('field_edits').$type<FieldEdits>().notNull().default({}),
};

export interface TenantKeyColumns {
  org_id: AnyPgColumn;
  id: AnyPgColumn;
}

export function definePrimaryKey(table: TenantKeyColumns): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.org_id, table.id] });
}

/** Includes `org_id`, so that `column` cannot refer to a row of another organisation. */
export function defineForeignKey(
  table: { org_id: AnyPgColumn },
  column: AnyPgColumn,
  target: TenantKeyColumns,
): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.org_id, column],
    foreignColumns: [target.org_id, target.id],
  });
}
