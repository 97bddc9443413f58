import { SECOND_MS } from '@domkrat/core/common/localTime';
import { syncEndpoints } from '@domkrat/core/sync/endpoints';
import type { RowFormat } from '@domkrat/core/sync/schemas';
import type { Response } from 'express';
import type { EmployeeContext } from '../../context';
import { runTransaction } from '../../database/connection';
import { decodeCursor } from '../../database/pagination';
import { authenticateRequest } from '../../http/authenticateRequest';
import { defineProtectedRoute } from '../../http/defineRoute';
import { holdLongPoll } from '../../http/holdLongPoll';
import type { Route } from '../../http/route';
import type { SyncSource } from '../../syncSource';
import { rotateSyncEpoch } from '../organisations/rotateSyncEpoch';
import { readSyncPage } from './readSyncPage';
import {
  calculateCursorScope,
  isCursorAhead,
  syncCursorSchema,
  type SyncCursor,
} from './syncCursor';

function isCursorCurrent(context: EmployeeContext, cursor: SyncCursor): boolean {
  return (
    cursor.scope === calculateCursorScope(context) &&
    cursor.revision === context.organisation.current_revision
  );
}

export function createSyncRoute(sources: SyncSource[]): Route {
  async function sendPage(
    context: EmployeeContext,
    cursor: SyncCursor | undefined,
    format: RowFormat,
    response: Response,
  ): Promise<void> {
    const page = await runTransaction(context.services.pool, 'snapshot', (database) =>
      readSyncPage({ ...context, database }, sources, cursor, format),
    );
    response.json({ data: page });
  }

  return defineProtectedRoute({
    ...syncEndpoints.getSyncPage,
    summary: 'Read the cached set or the changes after a cursor, optionally as a long poll',
    permission: 'authenticated',

    async respond(initialContext, { query, request, response }) {
      const { services, organisation } = initialContext;
      const cursor = query.since ? decodeCursor(query.since, syncCursorSchema) : undefined;
      let context = initialContext;

      // A restored snapshot has an unchanged fingerprint, and with its memory the same history_id.
      if (cursor && isCursorAhead(context, cursor)) {
        await rotateSyncEpoch(services, organisation.id);
        context = await authenticateRequest(services, request);
      }

      if (!cursor || cursor.snapshotKey || query.timeout_seconds === 0) {
        return sendPage(context, cursor, query.format, response);
      }

      if (isCursorCurrent(context, cursor)) {
        await holdLongPoll(context, response, cursor.revision, query.timeout_seconds * SECOND_MS);
      }

      // A commit ends the polls of all the organisation's phones, and after a crash every phone
      // reconnects at once. The queue leaves CPU time and connections to writes, and a page that
      // waited in it covers several commits.
      await services.longPollQueue.runTask(organisation.id, async () => {
        if (response.closed) return;

        const page = await runTransaction(services.pool, 'snapshot', async (database) => {
          // The commit may have changed the employee's access.
          const currentContext = await authenticateRequest(services, request, database);
          return readSyncPage(currentContext, sources, cursor, query.format);
        });
        response.json({ data: page });
      });
    },
  });
}
