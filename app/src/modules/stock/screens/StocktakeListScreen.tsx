import { useNavigation } from '@react-navigation/native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';
import { Button, Notice, PagedList, StackScreen, StateMessage } from '../../../ui';
import { StocktakeCard } from '../components/StocktakeCard';
import { useHasPendingStocktake } from '../hooks/usePostStocktake';
import { useStocktakeList } from '../hooks/useStockQueries';
import { useEnteredCounts } from '../hooks/useStocktakeDraft';
import { formatItemCount } from '../model/stockLabels';

export function StocktakeListScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useStocktakeList();
  const isPending = useHasPendingStocktake();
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
