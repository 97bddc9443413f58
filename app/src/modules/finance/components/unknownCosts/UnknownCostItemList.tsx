import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { UnknownCostItem } from '@domkrat/core/finance/unknownCostSchemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { usePermissions, useTable } from '../../../../sync/useCache';
import { PagedList, StateMessage } from '../../../../ui';
import { CostSheet } from '../../../stock/components/CostSheet';
import { useUpdateItem } from '../../../stock/hooks/useItemWrites';
import { useUnknownCostItemList } from '../../hooks/useUnknownCostQueries';
import { UnknownCostCard } from './UnknownCostCard';

export function UnknownCostItemList(): ReactNode {
  const navigation = useNavigation();
  const permissions = usePermissions();
  const cachedItems = useTable('items');
  const list = useUnknownCostItemList();
  const updateItem = useUpdateItem();
  const [editedItem, setEditedItem] = useState<UnknownCostItem | null>(null);

  const canEnterCost = permissions.has('stock.edit') && permissions.has('cost.view');
  // A cost that was entered offline is in the cache before it is in the server's list.
  const rows = list.rows?.filter(({ id }) => cachedItems.get(id)?.is_cost_unknown !== false);

  return (
    <>
      <PagedList
        list={{ ...list, rows }}
        renderRow={(item) => (
          <UnknownCostCard
            name={item.name}
            details={joinDetails([item.sku, `остаток ${formatQuantity(item.qty, item.unit)}`])}
            openLabel="Открыть товар"
            onOpen={() => navigation.navigate('ItemCard', { itemId: item.id })}
            onEnterCost={canEnterCost ? () => setEditedItem(item) : undefined}
          />
        )}
        emptyState={
          <StateMessage
            icon={CheckCircleIcon}
            title="Все цены указаны"
            hint="У каждого товара на складе есть закупочная цена."
          />
        }
      />
      {editedItem && (
        <CostSheet
          part={editedItem}
          onSave={(cost) =>
            updateItem({
              id: editedItem.id,
              changed_fields: { cost },
              base_revision: editedItem.revision,
            })
          }
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
