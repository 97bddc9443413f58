import { useNavigation } from '@react-navigation/native';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { useImportAction } from '../../../navigation/useImportAction';
import { useHasPermission } from '../../../sync/useCache';
import {
  ChipGroup,
  FloatingButton,
  IconButton,
  NoMatchMessage,
  SearchField,
  StateMessage,
  TabScreen,
  VirtualList,
} from '../../../ui';
import { ItemRow } from '../components/ItemRow';
import { useStockFilter } from '../hooks/useStockFilter';
import { useStockSearch } from '../hooks/useStockSearch';
import { formatItemCount, formatLowStockCount } from '../model/stockLabels';

export function StockListScreen(): ReactNode {
  const navigation = useNavigation();
  const canEdit = useHasPermission('stock.edit');
  const canReceiveGoods = useHasPermission('suppliers.manage');
  const importAction = useImportAction('items');
  const { filter, options, setFilter } = useStockFilter();
  const { visibleItems, hasItems, activeCount, lowStockCount, query, setQuery } =
    useStockSearch(filter);

  function openItemForm(): void {
    navigation.navigate('ItemForm');
  }

  return (
    <TabScreen
      title="Склад"
      subtitle={
        lowStockCount > 0 ? formatLowStockCount(lowStockCount) : formatItemCount(activeCount)
      }
      actions={
        <>
          {canReceiveGoods && (
            <IconButton
              icon={TruckIcon}
              label="Приход"
              onPress={() => navigation.navigate('NewGoodsReceipt')}
            />
          )}
          <IconButton
            icon={BarcodeIcon}
            label="Сканировать штрихкод"
            onPress={() => navigation.navigate('Scanner')}
          />
        </>
      }
      searchField={
        <SearchField
          placeholder="Название, артикул или штрихкод"
          value={query}
          onChange={setQuery}
        />
      }
    >
      {options.length > 1 && <ChipGroup options={options} value={filter} onChange={setFilter} />}
      <VirtualList
        key={filter}
        rows={visibleItems}
        renderRow={(item) => (
          <ItemRow
            item={item}
            onPress={() => navigation.navigate('ItemCard', { itemId: item.id })}
          />
        )}
        emptyState={
          hasItems ? (
            <NoMatchMessage />
          ) : (
            <StateMessage
              icon={PackageIcon}
              title="На складе пока пусто"
              hint="Здесь будут запчасти, масла и их остатки."
              action={canEdit && { label: 'Добавить товар', onPress: openItemForm }}
              secondaryAction={importAction}
            />
          )
        }
      />
      {canEdit && hasItems && (
        <FloatingButton label="Товар" accessibilityLabel="Добавить товар" onPress={openItemForm} />
      )}
    </TabScreen>
  );
}
