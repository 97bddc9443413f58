export type MessageResponseCode = never;

export const messageSyncedTables = {};
