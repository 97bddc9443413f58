import type { PackageLine } from '@domkrat/core/catalogue/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { LineKind } from '@domkrat/core/orders/schemas';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Column, ListRow, SearchField, Sheet, Text } from '../../../ui';
import { searchItems } from '../../stock/model/itemSearch';
import { searchCatalogue } from '../model/catalogueSearch';
import { buildPackageLine } from '../model/packageLines';

const MAX_RESULT_COUNT = 30;

const PICKER_TEXTS = {
  service: {
    title: 'Работа из прайса',
    placeholder: 'Название работы',
    emptyHint: 'Подходящих работ нет. Измените запрос или добавьте работу в прайс.',
  },
  goods: {
    title: 'Запчасть со склада',
    placeholder: 'Название или артикул',
    emptyHint: 'Подходящих товаров нет. Измените запрос или добавьте товар на склад.',
  },
};

interface Props {
  kind: LineKind;
  /** Their services and items are not offered again. */
  existingLines: readonly PackageLine[];
  onPick: (line: PackageLine) => void;
  onClose: () => void;
}

export function PackageLinePicker({ kind, existingLines, onPick, onClose }: Props): ReactNode {
  const services = useRows('services');
  const items = useRows('items');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const { title, placeholder, emptyHint } = PICKER_TEXTS[kind];
  const usedIds = new Set(existingLines.map((line) => line.service_id ?? line.item_id));
  const matches =
    kind === 'service'
      ? searchCatalogue(services, deferredQuery)
      : searchItems(items, deferredQuery);
  const entries = matches.filter((entry) => !entry.archived && !usedIds.has(entry.id));

  function pickEntry(entryId: string): void {
    onClose();
    onPick(buildPackageLine(kind, entryId));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField placeholder={placeholder} value={query} onChange={setQuery} />
      <Column>
        {entries.slice(0, MAX_RESULT_COUNT).map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.name}
            subtitle={'sku' in entry ? entry.sku : undefined}
            value={formatMoney(entry.price)}
            onPress={() => pickEntry(entry.id)}
          />
        ))}
        {entries.length === 0 && <Text color="secondary">{emptyHint}</Text>}
        {entries.length > MAX_RESULT_COUNT && (
          <Text color="secondary">Показаны не все позиции. Уточните запрос.</Text>
        )}
      </Column>
    </Sheet>
  );
}
