import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useCurrentEmployee, useHasPermission, useRow } from '../../../sync/useCache';
import { FloatingButton, SearchField, TabScreen } from '../../../ui';
import { formatOpenOrderCount } from '../../orders/model/orderLabels';
import { BoardPager } from '../components/BoardPager';
import { MechanicFilterButton } from '../components/MechanicFilterButton';
import { useBoard } from '../hooks/useBoard';

export function BoardScreen(): ReactNode {
  const navigation = useNavigation();
  const employee = useCurrentEmployee();
  const canCreate = useHasPermission('orders.edit');
  const [mechanicId, setMechanicId] = useState(employee.role === 'mechanic' ? employee.id : null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const { groups, activeOrderCount } = useBoard(deferredQuery, mechanicId);

  const mechanic = useRow('employees', mechanicId);
  const filterLabel = mechanicId === employee.id ? 'Мои заказы' : mechanic?.name;

  return (
    <TabScreen
      title="Доска"
      subtitle={filterLabel ?? formatOpenOrderCount(activeOrderCount)}
      actions={<MechanicFilterButton mechanicId={mechanicId} onChange={setMechanicId} />}
      searchField={
        <SearchField placeholder="Госномер, клиент или телефон" value={query} onChange={setQuery} />
      }
    >
      <BoardPager
        groups={groups}
        query={deferredQuery}
        floatingButton={
          canCreate && (
            <FloatingButton
              label="Заказ"
              accessibilityLabel="Новый заказ"
              onPress={() => navigation.navigate('NewOrder')}
            />
          )
        }
      />
    </TabScreen>
  );
}
