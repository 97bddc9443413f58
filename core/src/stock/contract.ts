import { categorySchema, itemSchema } from './schemas';

export type StockResponseCode =
  | 'negative_stock'
  | 'duplicate_barcode'
  | 'duplicate_category'
  | 'category_deleted'
  | 'counts_skipped';

export const stockSyncedTables = { categories: categorySchema, items: itemSchema };
