export type ScheduleResponseCode = never;

export const scheduleSyncedTables = {};
