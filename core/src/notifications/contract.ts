import { notificationSchema } from './schemas';

export const notificationSyncedTables = { notifications: notificationSchema };
