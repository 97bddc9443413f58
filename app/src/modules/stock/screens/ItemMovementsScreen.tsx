import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { ListCard, MissingRecordScreen, PagedList, StackScreen, StateMessage } from '../../../ui';
import { MovementRow } from '../components/MovementRow';
import { useMovementList } from '../hooks/useStockQueries';

export function ItemMovementsScreen(): ReactNode {
  const { itemId } = useRouteParams('ItemMovements');
  const item = useRow('items', itemId);
  const list = useMovementList(itemId);
  if (!item) {
    return <MissingRecordScreen title="Движение товара" />;
  }

  return (
    <StackScreen title="Движение товара" subtitle={item.name}>
      <PagedList
        list={list}
        renderRow={(movement) => (
          <ListCard>
            <MovementRow movement={movement} unit={item.unit} />
          </ListCard>
        )}
        emptyState={
          <StateMessage
            icon={ArrowsDownUpIcon}
            title="Движений пока нет"
            hint="Здесь будут приходы, продажи и списания."
          />
        }
      />
    </StackScreen>
  );
}
