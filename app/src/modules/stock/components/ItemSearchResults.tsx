import type { Item } from '@domkrat/core/stock/schemas';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Column, NoMatchMessage, Text } from '../../../ui';
import { searchItems } from '../model/itemSearch';
import { formatItemCount } from '../model/stockLabels';
import { ItemRow } from './ItemRow';

const MAX_VISIBLE_COUNT = 20;

interface Props {
  query: string;
  onSelect: (item: Item) => unknown;
}

export function ItemSearchResults({ query, onSelect }: Props): ReactNode {
  const items = useRows('items');
  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(() => searchItems(items, deferredQuery), [items, deferredQuery]);
  const hiddenCount = matchingItems.length - MAX_VISIBLE_COUNT;

  return (
    <>
      <Column gap={8}>
        {matchingItems.slice(0, MAX_VISIBLE_COUNT).map((item) => (
          <ItemRow key={item.id} item={item} onPress={() => onSelect(item)} />
        ))}
        {matchingItems.length === 0 && <NoMatchMessage />}
      </Column>
      {hiddenCount > 0 && (
        <Text variant="detail" color="secondary" align="center">
          И ещё {formatItemCount(hiddenCount)}. Уточните запрос.
        </Text>
      )}
    </>
  );
}
