import type { ModuleContract } from '../api/moduleContract';
import { checkHistorySchema, inspectionSchema } from './schemas';
import { inspectionTemplateSchema } from './templateSchemas';

export const inspectionContract = {
  responseCodes: [
    'check_without_finding',
    'check_without_service',
    'finding_already_recommended',
    'too_many_check_photos',
    'too_many_checks',
  ],
  syncedTables: {
    check_histories: checkHistorySchema,
    inspection_templates: inspectionTemplateSchema,
    inspections: inspectionSchema,
  },
} as const satisfies ModuleContract;

export type InspectionResponseCode = (typeof inspectionContract.responseCodes)[number];
