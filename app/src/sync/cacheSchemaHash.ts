import { syncedTableSchemas } from '@domkrat/core/sync/syncedTables';
import hashText from '@emotion/hash';
import { mapValues } from 'es-toolkit';

/**
 * Identifies the tables and fields that this version of the app reads. Names suffice: a row is
 * stored as it was sent, and the sync cursor covers the server's own row schemas.
 */
export const CACHE_SCHEMA_HASH = hashText(
  JSON.stringify(mapValues(syncedTableSchemas, (rowSchema) => Object.keys(rowSchema.shape))),
);
