export type RecommendationResponseCode = never;

export const recommendationSyncedTables = {};
