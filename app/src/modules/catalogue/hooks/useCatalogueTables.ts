import { useTable } from '../../../sync/useCache';
import type { CatalogueTables } from '../packageLines';

export function useCatalogueTables(): CatalogueTables {
  return { services: useTable('services'), items: useTable('items') };
}
