import { useTable } from '../../../sync/useCache';
import type { CatalogueTables } from '../model/packageLines';

export function useCatalogueTables(): CatalogueTables {
  return { services: useTable('services'), items: useTable('items') };
}
