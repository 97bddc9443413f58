import type { Supplier } from '@domkrat/core/suppliers/schemas';
import { partition, sumBy } from 'es-toolkit';
import { useRows } from '../../../sync/useCache';

interface Suppliers {
  activeSuppliers: Supplier[];
  archivedSuppliers: Supplier[];
  /** An advance to one supplier does not reduce the debt to the others. */
  totalDebt: number;
}

export function useSuppliers(): Suppliers {
  const [archivedSuppliers, activeSuppliers] = partition(
    useRows('suppliers'),
    ({ archived }) => archived,
  );
  const totalDebt = sumBy(activeSuppliers, ({ debt }) => Math.max(debt, 0));

  return { activeSuppliers, archivedSuppliers, totalDebt };
}
