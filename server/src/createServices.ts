import { drizzle } from 'drizzle-orm/node-postgres';
import { createRevisionListener } from './database/revisionListener';
import type { ServerDependencies, Services } from './services';
import { createWriteQueue } from './writes/writeQueue';

export function createServices(dependencies: ServerDependencies): Services {
  const { pool, logger } = dependencies;

  return {
    ...dependencies,
    database: drizzle(pool),
    revisionListener: createRevisionListener(pool, logger),
    writeQueue: createWriteQueue(),
  };
}
