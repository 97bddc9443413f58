import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { create } from 'zustand';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { countArchivedItems, countLowStockItems, type StockFilter } from '../stockSelectors';

const useFilterStore = create<{ filter: StockFilter }>(() => ({ filter: 'all' }));

function setFilter(filter: StockFilter): void {
  useFilterStore.setState({ filter });
}

interface StockFilterState {
  filter: StockFilter;
  options: Option<StockFilter>[];
  setFilter: (filter: StockFilter) => void;
}

export function useStockFilter(): StockFilterState {
  const selectedFilter = useFilterStore((state) => state.filter);
  const items = useRows('items');
  const categories = sortByName(useRows('categories'));
  const lowStockCount = countLowStockItems(items);

  const options = compact<Option<StockFilter> | false>([
    { value: 'all', label: 'Все' },
    lowStockCount > 0 && { value: 'low', label: `Мало ${lowStockCount}` },
    ...categories.map(({ id, name }) => ({ value: `category:${id}` as const, label: name })),
    countArchivedItems(items) > 0 && { value: 'archived', label: 'Архив' },
  ]);
  const isAvailable = options.some(({ value }) => value === selectedFilter);

  return { filter: isAvailable ? selectedFilter : 'all', options, setFilter };
}

/** Returns a function that opens the Stock tab with the low-stock filter. */
export function useOpenLowStock(): () => void {
  const navigation = useNavigation();

  return () => {
    setFilter('low');
    navigation.navigate('Tabs', { screen: 'Stock' });
  };
}
