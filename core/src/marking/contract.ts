import type { ModuleContract } from '../api/moduleContract';

export const markingContract = {
  responseCodes: [
    'marking_code_malformed',
    'marking_code_repeated',
    'marking_code_item_mismatch',
    'marking_code_in_use',
    'marking_code_sold',
    'marking_not_applicable',
    'marking_codes_missing',
    'marking_codes_exceed_qty',
    'item_not_measured',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type MarkingResponseCode = (typeof markingContract.responseCodes)[number];
