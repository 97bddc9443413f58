import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { gte } from 'drizzle-orm';
import { listRowsByIds } from '../../database/rowsById';
import { calls } from '../../database/schema/telephony';
import type { ServerModule } from '../../serverModule';
import { getRetentionStart } from '../../syncSource';
import { setTelephonyCommand } from './crmToken';
import { telephonyRoutes } from './routes';

export const telephonyModule: ServerModule = {
  routes: telephonyRoutes,
  syncSources: [
    {
      name: 'calls',
      keyColumns: calls,
      permission: CALL_PERMISSIONS,
      matchCachedRows: (context) => gte(calls.started_at, getRetentionStart(context)),
      loadRows: (context, ids) => listRowsByIds(context, calls, ids),
    },
  ],
  cliCommands: [setTelephonyCommand],
};
