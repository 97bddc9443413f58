import type { ModuleContract } from '../api/moduleContract';
import { categorySchema, itemSchema } from './schemas';

export const stockContract = {
  responseCodes: [
    'negative_stock',
    'duplicate_barcode',
    'duplicate_sku',
    'duplicate_category',
    'category_deleted',
    'counts_skipped',
    'cost_from_lots',
  ],
  syncedTables: { categories: categorySchema, items: itemSchema },
} as const satisfies ModuleContract;

export type StockResponseCode = (typeof stockContract.responseCodes)[number];
