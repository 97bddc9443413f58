import type { Supplier } from '@domkrat/core/suppliers/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  ActionMenu,
  Button,
  ChipGroup,
  MissingRecordScreen,
  PagedList,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { OpeningDebtSheet } from '../components/OpeningDebtSheet';
import { SupplierEntryRow } from '../components/SupplierEntryRow';
import { SupplierFormSheet } from '../components/SupplierFormSheet';
import { SupplierOrderList } from '../components/SupplierOrderList';
import { SupplierPaymentSheet } from '../components/SupplierPaymentSheet';
import { SupplierSummary } from '../components/SupplierSummary';
import { useSupplierEntryList } from '../hooks/useSupplierQueries';
import { useUpdateSupplierWrite } from '../hooks/useSupplierWrites';

const TAB_OPTIONS = [
  { value: 'ledger', label: 'Расчёты' },
  { value: 'orders', label: 'Заказы' },
] as const;

function SupplierCard({ supplier }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const { sendWrite } = useUpdateSupplierWrite();
  const ledger = useSupplierEntryList(supplier.id);
  const canAdjustBalances = useHasPermission('balances.adjust');
  const [tab, setTab] = useState<'ledger' | 'orders'>('ledger');
  const [openSheet, setOpenSheet] = useState<'form' | 'payment' | 'openingDebt' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const menuActions = compact([
    {
      label: 'Вернуть товар',
      icon: ArrowUUpLeftIcon,
      onPress: () => navigation.navigate('SupplierReturn', { supplierId: supplier.id }),
    },
    { label: 'Изменить данные', icon: PencilSimpleIcon, onPress: () => setOpenSheet('form') },
    canAdjustBalances && {
      label: 'Долг на начало учёта',
      icon: ClockCounterClockwiseIcon,
      onPress: () => setOpenSheet('openingDebt'),
    },
    buildArchiveAction(supplier, sendWrite),
  ]);
  const header = (
    <>
      <SupplierSummary supplier={supplier} />
      <ChipGroup layout="wrap" options={TAB_OPTIONS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <StackScreen
      title={supplier.name}
      subtitle={supplier.archived ? 'В архиве' : undefined}
      actions={<ActionMenu actions={menuActions} />}
      footer={<Button label="Оплатить" size="large" onPress={() => setOpenSheet('payment')} />}
    >
      {tab === 'orders' ? (
        <SupplierOrderList supplierId={supplier.id} header={header} />
      ) : (
        <PagedList
          list={ledger}
          header={header}
          renderRow={(entry) => <SupplierEntryRow entry={entry} />}
          emptyState={
            <StateMessage
              icon={PackageIcon}
              title="Расчётов пока нет"
              hint="Долг появится с первым приходом товара."
            />
          }
        />
      )}

      {openSheet === 'form' && (
        <SupplierFormSheet supplier={supplier} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {openSheet === 'payment' && <SupplierPaymentSheet supplier={supplier} onClose={closeSheet} />}
      {openSheet === 'openingDebt' && <OpeningDebtSheet supplier={supplier} onClose={closeSheet} />}
    </StackScreen>
  );
}

export function SupplierCardScreen(): ReactNode {
  const supplier = useRow('suppliers', useRouteParams('SupplierCard').supplierId);

  return supplier ? (
    <SupplierCard supplier={supplier} />
  ) : (
    <MissingRecordScreen title="Поставщик" />
  );
}
