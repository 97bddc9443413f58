import type { ModuleContract } from '../api/moduleContract';

export const mediaContract = {
  responseCodes: [
    'unsupported_photo',
    'unsupported_video',
    'media_too_large',
    'media_quota_exceeded',
    'media_storage_full',
    'photo_limit_exceeded',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type MediaResponseCode = (typeof mediaContract.responseCodes)[number];
