export type KnowledgeResponseCode = never;

export const knowledgeSyncedTables = {};
