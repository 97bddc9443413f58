import type { OrderLine } from '@domkrat/core/orders/schemas';
import { ShoppingCartIcon } from 'phosphor-react-native/src/icons/ShoppingCart';
import { useState, type ReactNode } from 'react';
import { useTable } from '../../../sync/useCache';
import { Button, Row, Section, StateMessage, VirtualList } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { useCashPurchaseWrite } from '../hooks/usePurchaseWrites';
import { groupLinesByOrder, groupLinesBySupplier, type SupplierGroup } from '../model/awaitedParts';
import { CashPurchaseSheet } from './CashPurchaseSheet';
import { OrderPartsCard } from './OrderPartsCard';
import { OrderPartsSheet } from './OrderPartsSheet';

export function PartsToOrderList({ lines }: { lines: readonly OrderLine[] }): ReactNode {
  const groups = groupLinesBySupplier(lines, {
    items: useTable('items'),
    suppliers: useTable('suppliers'),
  });
  const { unconfirmedWrite } = useCashPurchaseWrite();
  const [orderedGroup, setOrderedGroup] = useState<SupplierGroup | null>(null);
  const [purchasedGroup, setPurchasedGroup] = useState<SupplierGroup | null>(null);

  return (
    <>
      <VirtualList
        rows={groups}
        header={unconfirmedWrite && <UnconfirmedWriteNotice write={unconfirmedWrite} />}
        renderRow={(group) => (
          <Section title={group.supplier?.name ?? 'Поставщик не выбран'}>
            {groupLinesByOrder(group.lines).map((orderGroup) => (
              <OrderPartsCard key={orderGroup.id} group={orderGroup} />
            ))}
            <Row>
              <Button
                fill
                label="Купили сами"
                variant="outlined"
                size="small"
                onPress={() => setPurchasedGroup(group)}
              />
              <Button fill label="Заказать" size="small" onPress={() => setOrderedGroup(group)} />
            </Row>
          </Section>
        )}
        emptyState={
          <StateMessage
            icon={ShoppingCartIcon}
            title="Заказывать нечего"
            hint="Здесь появятся запчасти из заказ-нарядов, которых нет на складе."
          />
        }
      />
      {orderedGroup && (
        <OrderPartsSheet group={orderedGroup} onClose={() => setOrderedGroup(null)} />
      )}
      {purchasedGroup && (
        <CashPurchaseSheet group={purchasedGroup} onClose={() => setPurchasedGroup(null)} />
      )}
    </>
  );
}
