import { useTable } from '../../../sync/useCache';
import { getClientDirectory, type ClientEntry } from '../model/clientDirectory';

export function useClientDirectory(): ClientEntry[] {
  return getClientDirectory(useTable('clients'), useTable('vehicles'));
}
