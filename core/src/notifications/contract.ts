import type { ModuleContract } from '../api/moduleContract';
import { notificationSchema } from './schemas';

export const notificationContract = {
  responseCodes: [],
  syncedTables: { notifications: notificationSchema },
} as const satisfies ModuleContract;
