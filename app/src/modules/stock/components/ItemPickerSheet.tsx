import type { Item } from '@domkrat/core/stock/schemas';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { Button, SearchField, Sheet } from '../../../ui';
import { ItemSearchResults } from './ItemSearchResults';

interface Props {
  title?: string;
  /** The sheet stays open, so that the parent can take several items. */
  onSelect: (item: Item) => unknown;
  /** Adds «Новый товар», which passes the search text. */
  onCreate?: ((query: string) => void) | false;
  onClose: () => void;
}

export function ItemPickerSheet({
  title = 'Выберите товар',
  onSelect,
  onCreate,
  onClose,
}: Props): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField placeholder="Название или артикул" value={query} onChange={setQuery} />
      {onCreate && (
        <Button
          label="Новый товар"
          variant="text"
          icon={PlusIcon}
          onPress={() => onCreate(query.trim())}
        />
      )}
      <ItemSearchResults query={query} onSelect={onSelect} />
    </Sheet>
  );
}
