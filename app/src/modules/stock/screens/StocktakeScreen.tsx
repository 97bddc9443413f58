import { joinDetails } from '@domkrat/core/common/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { ErrorMessage, SkeletonList, StackScreen, VirtualList } from '../../../ui';
import { StocktakeLineRow } from '../components/StocktakeLineRow';
import { StocktakeTotalTiles } from '../components/StocktakeTotalTiles';
import { useStocktakeQuery } from '../hooks/useStockQueries';

export function StocktakeScreen(): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { stocktakeId } = useRouteParams('Stocktake');
  const { data: stocktake, error, refetch } = useStocktakeQuery(stocktakeId);
  const author = useRow('employees', stocktake?.created_by);

  // Lines with a difference come first.
  const lines = useMemo(
    () => partition(stocktake?.lines ?? [], (line) => line.difference_qty !== 0).flat(),
    [stocktake],
  );

  return (
    <StackScreen
      title={stocktake ? `Инвентаризация № ${stocktake.number}` : 'Инвентаризация'}
      subtitle={stocktake && joinDetails([formatDateTime(stocktake.created_at), author?.name])}
    >
      <VirtualList
        rows={lines}
        header={stocktake && <StocktakeTotalTiles totals={stocktake} />}
        renderRow={(line) => (
          <StocktakeLineRow
            line={line}
            isSkipped={line.is_skipped}
            onPress={() => navigation.navigate('ItemCard', { itemId: line.item_id })}
          />
        )}
        emptyState={error ? <ErrorMessage error={error} onRetry={refetch} /> : <SkeletonList />}
      />
    </StackScreen>
  );
}
