import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { listRowsByIds } from '../../database/rowsById';
import { calls } from '../../database/schema/telephony';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { setTelephonyCommand } from './crmToken';
import { telephonyRoutes } from './routes';

export const telephonyModule: ServerModule = {
  routes: telephonyRoutes,
  syncSources: [
    {
      name: 'calls',
      keyColumns: calls,
      permission: CALL_PERMISSIONS,
      selectCacheExpiry: () => addRetentionPeriod(calls.started_at),
      loadRows: (context, ids) => listRowsByIds(context, calls, ids),
    },
  ],
  cliCommands: [setTelephonyCommand],
};
