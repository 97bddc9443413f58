import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../context';
import { definePreparedQuery, runTransaction, type Database } from '../database/connection';
import { insertRows } from '../database/insertRows';
import { REVISION_CHANNEL } from '../database/revisionListener';
import { organisations } from '../database/schema/organisations';
import { editConflicts } from '../database/schema/sync';
import { NotFoundError } from '../errors';
import type { Services } from '../services';
import { insertAuditEvents } from './insertAuditEvents';

type Author = Pick<TenantWriteContext, 'employee' | 'sessionId'>;

const SYSTEM_AUTHOR: Author = { employee: null, sessionId: null };

const prepareRevisionIncrement = definePreparedQuery((database) =>
  database
    .update(organisations)
    .set({ current_revision: sql`current_revision + 1` })
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .returning({
      organisation: getTableColumns(organisations),
      // The triggers that stamp changed rows read these transaction-local settings.
      revisionSetting: sql`set_config('domkrat.revision', current_revision::text, true)`,
      orgIdSetting: sql`set_config('domkrat.org_id', id::text, true)`,
      notification: sql`pg_notify(${REVISION_CHANNEL}, id || ':' || current_revision)`,
    })
    .prepare('increment_revision'),
);

/**
 * Runs `write` in a transaction whose first statement increments the organisation's revision.
 * That row lock serialises the organisation's writes, so `write` must not call an external
 * service, parse a file or process an image.
 */
export function runTenantWrite<Result>(
  services: Services,
  orgId: string,
  write: (context: TenantWriteContext) => Promise<Result>,
  author: Author = SYSTEM_AUTHOR,
): Promise<Result> {
  async function runStatements(database: Database): Promise<Result> {
    const [lockedRow] = await prepareRevisionIncrement(database).execute({ orgId });
    if (!lockedRow) {
      throw new NotFoundError('Organisation', orgId);
    }

    const context: TenantWriteContext = {
      services,
      database,
      organisation: lockedRow.organisation,
      now: services.clock.now().toISOString(),
      revision: lockedRow.organisation.current_revision,
      employee: author.employee,
      sessionId: author.sessionId,
      warnings: [],
      conflicts: [],
      editConflicts: [],
      auditEvents: [],
    };

    const result = await write(context);
    await insertAuditEvents(context);
    await insertRows(context, editConflicts, context.editConflicts);
    return result;
  }

  return services.writeQueue.runExclusive(orgId, () =>
    runTransaction(services.pool, 'write', runStatements),
  );
}
