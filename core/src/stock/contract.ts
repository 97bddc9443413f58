import { categorySchema, itemSchema } from './schemas';

export type StockResponseCode = never;

export const stockSyncedTables = { categories: categorySchema, items: itemSchema };
