import type { Category } from '@domkrat/core/stock/schemas';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import {
  FloatingButton,
  ListCard,
  ListRow,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { CategorySheet } from '../components/CategorySheet';
import { useCategoryItemCounts } from '../hooks/useCategoryItemCounts';
import { getItemIcon } from '../model/itemIcons';
import { formatItemCount } from '../model/stockLabels';

export function CategoryListScreen(): ReactNode {
  const categories = sortByName(useRows('categories'));
  const itemCounts = useCategoryItemCounts();
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);

  function openEmptySheet(): void {
    setSheet({});
  }

  return (
    <StackScreen title="Категории товаров">
      <VirtualList
        rows={categories}
        renderRow={(category) => (
          <ListCard>
            <ListRow
              icon={getItemIcon(category.name)}
              title={category.name}
              subtitle={formatItemCount(itemCounts[category.id] ?? 0)}
              onPress={() => setSheet({ category })}
            />
          </ListCard>
        )}
        emptyState={
          <StateMessage
            icon={TagIcon}
            title="Категорий пока нет"
            hint="Например: масла, фильтры, тормоза."
            action={{ label: 'Добавить категорию', onPress: openEmptySheet }}
          />
        }
      />
      {categories.length > 0 && (
        <FloatingButton
          label="Категория"
          accessibilityLabel="Добавить категорию"
          onPress={openEmptySheet}
        />
      )}
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(null)} />}
    </StackScreen>
  );
}
