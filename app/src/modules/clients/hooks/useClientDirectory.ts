import { useTable } from '../../../sync/useCache';
import { getClientDirectory, type ClientEntry } from '../clientDirectory';

export function useClientDirectory(): ClientEntry[] {
  return getClientDirectory(useTable('clients'), useTable('vehicles'));
}
