import { z } from 'zod';
import { instantSchema } from '../common/fieldSchemas';
import type { ResponseCode } from './codes';

/** Values that the app needs to word an error or a warning. */
export type Details = Record<string, unknown>;

/** Reports something unusual about a write that was saved. */
export interface Warning {
  code: ResponseCode;
  details?: Details;
}

/** Reports a field that another device changed after the request's `base_revision`. */
export interface Conflict {
  table: string;
  id: string;
  field: string;
  winning_value: unknown;
  losing_value: unknown;
  /** True when the request's value won. */
  is_applied: boolean;
}

export interface DataResponse<Data> {
  data: Data;
}

export interface ListResponse<Row> {
  data: Row[];
  next_cursor: string | null;
}

export interface WriteResponse<Data> {
  data: Data;
  revision: number;
  warnings: Warning[];
  conflicts: Conflict[];
}

export interface ErrorResponse {
  error: { code: ResponseCode; message: string; details?: Details };
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** Spread into the body of every request that the outbox can send. */
export const editTimeShape = { edited_at: instantSchema.optional() };

/** Spread into a PATCH body beside `changed_fields`. */
export const patchShape = { ...editTimeShape, base_revision: z.int().min(0).optional() };

export interface Patch<Fields> {
  changed_fields: Fields;
  edited_at?: string;
  base_revision?: number;
}

/** The response of a write that returns only the id of its resource. */
export const resourceIdSchema = z.object({ id: z.string() });
