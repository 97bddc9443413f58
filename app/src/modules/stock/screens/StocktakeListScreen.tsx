import type { StocktakeSummary } from '@domkrat/core/stock/stocktakeSchemas';
import { useNavigation } from '@react-navigation/native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import type { SyncState } from '../../../sync/syncState';
import { useSyncState } from '../../../sync/useCache';
import { Button, Notice, PagedList, StackScreen, StateMessage } from '../../../ui';
import { StocktakeCard } from '../components/StocktakeCard';
import { useEnteredCounts } from '../hooks/useStocktakeDraft';
import { formatItemCount } from '../model/stockLabels';
import { postStocktakeOperation } from '../services/stockOperations';

function hasPendingStocktake({ operations }: SyncState): boolean {
  return operations.some(
    ({ type, status }) => type === postStocktakeOperation.type && status === 'pending',
  );
}

export function StocktakeListScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useServerList<StocktakeSummary>('/stocktakes');
  const isPending = useSyncState(hasPendingStocktake);
  const draftLineCount = useEnteredCounts().length;

  return (
    <StackScreen
      title="Инвентаризация"
      subtitle={draftLineCount > 0 ? `В черновике ${formatItemCount(draftLineCount)}` : undefined}
      footer={
        <Button
          label={draftLineCount > 0 ? 'Продолжить пересчёт' : 'Начать пересчёт'}
          size="large"
          onPress={() => navigation.navigate('StocktakeDraft')}
        />
      }
    >
      <PagedList
        list={list}
        header={
          isPending && (
            <Notice
              tone="brand"
              icon={CloudArrowUpIcon}
              title="Инвентаризация ждёт отправки"
              message="Остатки на этом телефоне уже исправлены."
            />
          )
        }
        renderRow={(stocktake) => <StocktakeCard stocktake={stocktake} />}
        emptyState={
          <StateMessage
            icon={ListChecksIcon}
            title="Инвентаризаций ещё не было"
            hint="Пересчитайте полку или весь склад."
          />
        }
      />
    </StackScreen>
  );
}
