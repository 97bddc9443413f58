import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useRows } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  Button,
  ChipGroup,
  IconButton,
  NoMatchMessage,
  Row,
  SearchField,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { BarcodeScannerSheet } from '../components/BarcodeScannerSheet';
import { CountList } from '../components/CountList';
import { CountRow } from '../components/CountRow';
import { StocktakeReviewSheet } from '../components/StocktakeReviewSheet';
import { useEnteredCounts, useStocktakeDraft } from '../hooks/useStocktakeDraft';
import { convertToPostedCount, getCountError } from '../model/draftCounts';
import { searchItems } from '../model/itemSearch';
import type { PostedCount } from '../services/stockOperations';

export function StocktakeDraftScreen(): ReactNode {
  const navigation = useNavigation();
  const items = useRows('items');
  const draft = useStocktakeDraft();
  const countsByItemId = useStore(draft.store, (state) => state.countsByItemId);
  const enteredCounts = useEnteredCounts();
  const [filter, setFilter] = useState<'all' | 'counted'>('all');
  const [query, setQuery] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [reviewedLines, setReviewedLines] = useState<PostedCount[] | null>(null);

  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(() => searchItems(items, deferredQuery), [items, deferredQuery]);
  const visibleItems =
    filter === 'all' ? matchingItems : matchingItems.filter(({ id }) => id in countsByItemId);
  const isEmpty = enteredCounts.length === 0;

  function openReview(): void {
    const invalidCount = enteredCounts.find(getCountError);
    if (invalidCount) {
      const itemName = items.find(({ id }) => id === invalidCount.item_id)?.name;
      showToast('error', 'Исправьте количество', itemName);
    } else {
      setReviewedLines(compact(enteredCounts.map(convertToPostedCount)));
    }
  }

  function leaveAfterPosting(): void {
    setReviewedLines(null);
    showToast('success', 'Инвентаризация проведена');
    navigation.dispatch(StackActions.popTo('Stocktakes'));
  }

  async function confirmDraftDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить черновик?',
      message: 'Введённые количества пропадут. Остатки не изменятся.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed) await draft.clearCounts();
  }

  return (
    <StackScreen
      title="Пересчёт"
      subtitle="Черновик сохраняется сам"
      actions={
        !isEmpty && (
          <IconButton icon={TrashIcon} label="Удалить черновик" onPress={confirmDraftDeletion} />
        )
      }
      footer={
        <Row>
          <Button
            fill
            label="Сканер"
            icon={BarcodeIcon}
            variant="outlined"
            size="large"
            onPress={() => setIsScanning(true)}
          />
          <Button fill label="Провести" size="large" isDisabled={isEmpty} onPress={openReview} />
        </Row>
      }
    >
      <View style={styles.search}>
        <SearchField placeholder="Название или артикул" value={query} onChange={setQuery} />
      </View>
      <ChipGroup
        options={[
          { value: 'all', label: 'Все товары' },
          { value: 'counted', label: `Посчитано ${enteredCounts.length}` },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <CountList
        key={filter}
        items={visibleItems}
        emptyState={
          deferredQuery ? (
            <NoMatchMessage />
          ) : (
            <StateMessage
              icon={ListChecksIcon}
              title="Пока ничего не посчитано"
              hint="Сканируйте товары или введите количество."
            />
          )
        }
      />
      {isScanning && (
        <BarcodeScannerSheet
          onItemScanned={draft.incrementCount}
          renderLastScan={(itemId) => <CountRow itemId={itemId} />}
          onClose={() => setIsScanning(false)}
        />
      )}
      {reviewedLines && (
        <StocktakeReviewSheet
          lines={reviewedLines}
          onPosted={leaveAfterPosting}
          onClose={() => setReviewedLines(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
