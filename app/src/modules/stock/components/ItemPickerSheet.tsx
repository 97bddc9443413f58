import type { Item } from '@domkrat/core/stock/schemas';
import { useState, type ReactNode } from 'react';
import { SearchField, Sheet } from '../../../ui';
import { ItemSearchResults } from './ItemSearchResults';

interface Props {
  title?: string;
  /** The sheet stays open, so that the parent can take several items. */
  onSelect: (item: Item) => unknown;
  onClose: () => void;
}

export function ItemPickerSheet({ title = 'Выберите товар', onSelect, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField placeholder="Название или артикул" value={query} onChange={setQuery} />
      <ItemSearchResults query={query} onSelect={onSelect} />
    </Sheet>
  );
}
