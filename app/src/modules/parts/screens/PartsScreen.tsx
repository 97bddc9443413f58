import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import {
  ChipGroup,
  QueryContent,
  StackScreen,
  StateMessage,
  VirtualList,
  type Option,
} from '../../../ui';
import { OrderPartsCard } from '../components/OrderPartsCard';
import { PartsToOrderList } from '../components/PartsToOrderList';
import { UnfittedPartCard } from '../components/UnfittedPartCard';
import { useUnfittedPartsQuery } from '../hooks/useUnfittedParts';
import { groupLinesByOrder, listLinesToOrder, listOrderedLines } from '../model/awaitedParts';

const TAB_TITLES = { to_order: 'Нужно заказать', ordered: 'Заказано', unfitted: 'Не пригодилось' };
type Tab = keyof typeof TAB_TITLES;

function buildTabOption(value: Tab, label: string, count = 0): Option<Tab> {
  return { value, label: count > 0 ? `${label} · ${count}` : label };
}

export function PartsScreen(): ReactNode {
  const [tab, setTab] = useState<Tab>('to_order');
  const orders = useRows('work_orders');
  const linesToOrder = listLinesToOrder(orders);
  const orderedLines = listOrderedLines(orders);
  const unfittedQuery = useUnfittedPartsQuery();

  const tabOptions = [
    buildTabOption('to_order', 'Заказать', linesToOrder.length),
    buildTabOption('ordered', 'Ждём', orderedLines.length),
    buildTabOption('unfitted', 'Вернуть', unfittedQuery.data?.length),
  ];

  return (
    <StackScreen title={TAB_TITLES[tab]} subtitle="Запчасти для заказ-нарядов">
      <ChipGroup options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'to_order' && <PartsToOrderList lines={linesToOrder} />}
      {tab === 'ordered' && (
        <VirtualList
          rows={groupLinesByOrder(orderedLines)}
          renderRow={(group) => <OrderPartsCard group={group} />}
          emptyState={
            <StateMessage
              icon={TruckIcon}
              title="Ничего не ждём"
              hint="Здесь появятся запчасти, которые заказаны и ещё не пришли."
            />
          }
        />
      )}
      {tab === 'unfitted' && (
        <QueryContent query={unfittedQuery}>
          {(parts) => (
            <VirtualList
              rows={parts}
              renderRow={(part) => <UnfittedPartCard part={part} />}
              emptyState={
                <StateMessage
                  icon={ArrowUUpLeftIcon}
                  title="Возвращать нечего"
                  hint="Здесь появятся запчасти, которые привезли, а потом убрали из заказа."
                />
              }
            />
          )}
        </QueryContent>
      )}
    </StackScreen>
  );
}
