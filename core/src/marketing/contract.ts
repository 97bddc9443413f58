export type MarketingResponseCode = never;

export const marketingSyncedTables = {};
