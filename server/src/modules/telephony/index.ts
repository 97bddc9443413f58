import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { listRowsByIds } from '../../database/rowsById';
import { calls } from '../../database/schema/telephony';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { setTelephonyCommand } from './crmToken';
import { redactCalls } from './redactCalls';
import { telephonyRoutes } from './routes';

export const telephonyModule: ServerModule = {
  routes: telephonyRoutes,
  syncSources: [
    {
      name: 'calls',
      keyColumns: calls,
      permission: CALL_PERMISSIONS,
      selectCacheExpiry: () => addRetentionPeriod(calls.started_at),
      loadRows: async (context, ids) =>
        redactCalls(context, await listRowsByIds(context, calls, ids)),
    },
  ],
  cliCommands: [setTelephonyCommand],
};
