import { callSchema } from './schemas';

export type TelephonyResponseCode = 'call_not_missed';

export const telephonySyncedTables = { calls: callSchema };
