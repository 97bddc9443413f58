import { acknowledgementSchema, docSchema } from './schemas';

export type KnowledgeResponseCode = 'doc_changed';

export const knowledgeSyncedTables = { docs: docSchema, acknowledgements: acknowledgementSchema };
