export type TelephonyResponseCode = never;

export const telephonySyncedTables = {};
