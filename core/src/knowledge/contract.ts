import type { ModuleContract } from '../api/moduleContract';
import { acknowledgementSchema, docSchema } from './schemas';

export const knowledgeContract = {
  responseCodes: ['doc_changed'],
  syncedTables: { docs: docSchema, acknowledgements: acknowledgementSchema },
} as const satisfies ModuleContract;

export type KnowledgeResponseCode = (typeof knowledgeContract.responseCodes)[number];
