import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useCountSearch } from '../hooks/useCountSearch';
import { useRepairedStocktake } from '../hooks/useStockRepair';
import { useStocktakeActions } from '../hooks/useStocktakeActions';
import { useEnteredCounts, useStocktakeDraft } from '../hooks/useStocktakeDraft';
import { excludeAwaitedQty } from '../model/stockSelectors';

export function StocktakeDraftScreen(): ReactNode {
  const { incrementCount } = useStocktakeDraft();
  const orders = useRows('work_orders');
  const enteredCounts = useEnteredCounts();
  const { visibleItems, isSearching, filter, setFilter, query, setQuery } = useCountSearch();
  const { reviewedLines, openReview, closeReview, leaveAfterPosting, confirmDraftDeletion } =
    useStocktakeActions();
  const [isScanning, setIsScanning] = useState(false);
  useRepairedStocktake();
  const isEmpty = enteredCounts.length === 0;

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
          isSearching ? (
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
          onItemScanned={(item) => incrementCount(excludeAwaitedQty(item, orders))}
          renderLastScan={(itemId) => <CountRow itemId={itemId} />}
          onClose={() => setIsScanning(false)}
        />
      )}
      {reviewedLines && (
        <StocktakeReviewSheet
          lines={reviewedLines}
          onPosted={leaveAfterPosting}
          onClose={closeReview}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
