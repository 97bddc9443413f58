import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { useNavigation } from '@react-navigation/native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useTable } from '../../../sync/useCache';
import { ListCard, ListRow, PagedList, StateMessage } from '../../../ui';
import { useSupplierOrderList } from '../hooks/useSupplierQueries';
import { formatLineCount } from '../model/supplierLabels';
import { SupplierOrderBadge } from './SupplierOrderBadge';

interface Props {
  /** Without it the list holds the open orders of all suppliers. */
  supplierId?: string;
  header?: ReactNode;
}

export function SupplierOrderList({ supplierId, header }: Props): ReactNode {
  const navigation = useNavigation();
  const suppliers = useTable('suppliers');
  const { time_zone } = useOrganisation();
  const today = useToday();
  const list = useSupplierOrderList(supplierId);

  function describeOrder({ supplier_id, created_at, lines }: SupplierOrder): string {
    const date = formatRelativeDate(getLocalDate(created_at, time_zone), today);
    const details = `${date} · ${formatLineCount(lines.length)}`;
    return supplierId ? details : `${suppliers.get(supplier_id)?.name ?? 'Поставщик'}\n${details}`;
  }

  return (
    <PagedList
      list={list}
      header={header}
      renderRow={(order) => (
        <ListCard>
          <ListRow
            title={`Заказ № ${order.number}`}
            subtitle={describeOrder(order)}
            value={formatMoney(calculateSupplyTotal(order.lines))}
            trailing={<SupplierOrderBadge order={order} />}
            onPress={() => navigation.navigate('SupplierOrder', { orderId: order.id })}
          />
        </ListCard>
      )}
      emptyState={
        <StateMessage
          icon={ClipboardTextIcon}
          title={supplierId ? 'Заказов пока нет' : 'Открытых заказов нет'}
          hint="Новый заказ создаёт кнопка «Заказать» в карточке поставщика."
        />
      }
    />
  );
}
