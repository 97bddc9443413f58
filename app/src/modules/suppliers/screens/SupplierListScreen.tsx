import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ChipGroup,
  FigureCard,
  FloatingButton,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { SupplierFormSheet } from '../components/SupplierFormSheet';
import { SupplierList } from '../components/SupplierList';
import { SupplierOrderList } from '../components/SupplierOrderList';
import { useSuppliers } from '../hooks/useSuppliers';

const TAB_OPTIONS = [
  { value: 'active', label: 'Все' },
  { value: 'orders', label: 'Открытые заказы' },
  { value: 'archived', label: 'Архив' },
] as const;

export function SupplierListScreen(): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<'active' | 'orders' | 'archived'>('active');
  const [isFormOpen, setIsFormOpen] = useState(false);

  const { activeSuppliers, archivedSuppliers, totalDebt } = useSuppliers();
  const hasSuppliers = activeSuppliers.length > 0;

  function openNewSupplier(supplierId: string): void {
    setIsFormOpen(false);
    navigation.navigate('SupplierCard', { supplierId });
  }

  return (
    <StackScreen
      title="Поставщики"
      actions={
        <Button
          label="Приход"
          size="small"
          variant="outlined"
          onPress={() => navigation.navigate('NewGoodsReceipt')}
        />
      }
    >
      <ChipGroup options={TAB_OPTIONS} value={tab} onChange={setTab} />

      {tab === 'active' && (
        <SupplierList
          suppliers={activeSuppliers}
          header={
            hasSuppliers && <FigureCard label="Долг поставщикам" value={formatMoney(totalDebt)} />
          }
          emptyState={
            <StateMessage
              icon={TruckIcon}
              title="Поставщиков пока нет"
              hint="Добавьте поставщика, чтобы заказывать и принимать товар."
              action={{ label: 'Добавить поставщика', onPress: () => setIsFormOpen(true) }}
            />
          }
        />
      )}
      {tab === 'orders' && <SupplierOrderList />}
      {tab === 'archived' && (
        <SupplierList
          suppliers={archivedSuppliers}
          emptyState={
            <StateMessage
              icon={ArchiveIcon}
              title="Архив пуст"
              hint="Сюда убирают поставщиков, с которыми больше не работают."
            />
          }
        />
      )}

      {tab === 'active' && hasSuppliers && (
        <FloatingButton
          label="Поставщик"
          accessibilityLabel="Добавить поставщика"
          onPress={() => setIsFormOpen(true)}
        />
      )}
      {isFormOpen && (
        <SupplierFormSheet onSaved={openNewSupplier} onClose={() => setIsFormOpen(false)} />
      )}
    </StackScreen>
  );
}
