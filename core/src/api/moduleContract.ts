import type { z } from 'zod';

/** Use it with `as const satisfies`, which keeps the codes and the schemas as types. */
export interface ModuleContract {
  /** The codes of the module's errors and warnings. */
  responseCodes: readonly string[];
  /** The row schema of each table that `GET /sync` delivers, keyed by its database name. */
  syncedTables: Record<string, z.ZodType<{ id: string }>>;
}
