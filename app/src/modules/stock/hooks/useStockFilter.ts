import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { countArchivedItems, countLowStockItems, type StockFilter } from '../model/stockSelectors';

interface StockFilterState {
  filter: StockFilter;
  options: Option<StockFilter>[];
  setFilter: (filter: StockFilter) => void;
}

/** The filter is a parameter of the tab's route, so Home and links can open the tab with one. */
export function useStockFilter(): StockFilterState {
  const navigation = useNavigation();
  const params: { filter?: string } | undefined = useRoute().params;
  const items = useRows('items');
  const categories = sortByName(useRows('categories'));
  const lowStockCount = countLowStockItems(items);

  const options = compact<Option<StockFilter> | false>([
    { value: 'all', label: 'Все' },
    lowStockCount > 0 && { value: 'low', label: `Мало ${lowStockCount}` },
    ...categories.map(({ id, name }) => ({ value: `category:${id}` as const, label: name })),
    countArchivedItems(items) > 0 && { value: 'archived', label: 'Архив' },
  ]);

  return {
    filter: options.find(({ value }) => value === params?.filter)?.value ?? 'all',
    options,
    setFilter: (filter) => navigation.dispatch(CommonActions.setParams({ filter })),
  };
}
