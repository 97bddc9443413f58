import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRows } from '../../../sync/useCache';

/** Counts the items outside the archive by category id. */
export function useCategoryItemCounts(): Record<string, number> {
  const items = useRows('items');

  return useMemo(() => {
    const activeItems = items.filter((item) => !item.archived);
    return countBy(activeItems, (item) => item.category_id ?? '');
  }, [items]);
}
