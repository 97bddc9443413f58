import type { Item } from '@domkrat/core/stock/schemas';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_GAP, SCREEN_PADDING } from '../../../theme';
import { FormScrollView } from '../../../ui';
import { CountRow } from './CountRow';

function renderItem({ item }: { item: Item }): ReactElement {
  return (
    <View style={styles.row}>
      <CountRow itemId={item.id} />
    </View>
  );
}

interface Props {
  items: readonly Item[];
  emptyState: ReactElement;
}

/** Unlike `VirtualList`, it scrolls a focused field clear of the keyboard. */
export function CountList({ items, emptyState }: Props): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      renderScrollComponent={FormScrollView}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: LIST_GAP },
  row: { paddingBottom: LIST_GAP },
});
