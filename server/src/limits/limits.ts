import { z } from 'zod';

function defineLimit(defaultValue: number): z.ZodDefault<z.ZodInt> {
  return z.int().positive().default(defaultValue);
}

/** docs/limits.md describes each limit. A refusal names it in `details.limit`. */
export const limitsSchema = z.strictObject({
  body_kilobytes: defineLimit(1024),
  public_body_kilobytes: defineLimit(16),
  webhook_body_kilobytes: defineLimit(1024),
  body_seconds: defineLimit(30),
  json_depth: defineLimit(32),
  pending_body_kilobytes: defineLimit(64 * 1024),
  address_discarded_bodies: defineLimit(20),

  session_requests_per_second: defineLimit(100),
  session_long_polls: defineLimit(4),
  session_uploads: defineLimit(4),
  organisation_uploads: defineLimit(10),
  link_posts_per_hour: defineLimit(60),

  phone_open_requests: defineLimit(2),
  organisation_open_requests: defineLimit(30),
  address_requests_per_day: defineLimit(10),

  parser_memory_megabytes: defineLimit(650),
  parser_seconds: defineLimit(60),
  inflated_megabytes: defineLimit(200),
  sheet_columns: defineLimit(256),
  cell_characters: defineLimit(5000),
  workbook_cells: defineLimit(5_000_000),
  statement_transfers: defineLimit(5000),
  organisation_file_tasks: defineLimit(6),

  jpeg_megapixels: defineLimit(50),
  image_megapixels: defineLimit(16),
  media_quota_megabytes: defineLimit(20 * 1024),
  media_reserve_megabytes: defineLimit(200),
});

export type Limits = z.output<typeof limitsSchema>;
export type LimitName = keyof Limits;

export const DEFAULT_LIMITS = limitsSchema.parse({});
