import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServerList } from '../api/useServerQuery';
import { LIST_GAP, SCREEN_PADDING } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { KeyboardSpacer } from './KeyboardSpacer';
import { QueryContent } from './QueryContent';
import { SkeletonList } from './SkeletonList';
import { ErrorMessage } from './StateMessage';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Row> {
  renderRow: (row: Row, index: number) => ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
}

interface VirtualListProps<Row> extends ListProps<Row> {
  rows: readonly Row[];
  footer?: ReactNode;
  onEndReached?: () => void;
}

export function VirtualList<Row extends { id: string }>({
  rows,
  renderRow,
  emptyState,
  header,
  footer,
  onEndReached,
}: VirtualListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl();

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View>{emptyState}</View>}
      ListFooterComponent={
        <View>
          {footer}
          <KeyboardSpacer />
        </View>
      }
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      // By default a row inserted at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** A `VirtualList` over `useServerList`, with its loading and error states. */
export function PagedList<Row extends { id: string }>({
  list,
  emptyState,
  ...props
}: ListProps<Row> & { list: ServerList<Row> }): ReactNode {
  const nextPageState = list.error ? (
    <ErrorMessage error={list.error} onRetry={list.loadNextPage} />
  ) : (
    <SkeletonList rowCount={1} />
  );

  return (
    <VirtualList
      {...props}
      rows={list.rows ?? []}
      emptyState={
        <QueryContent query={{ ...list, data: list.rows }}>{() => emptyState}</QueryContent>
      }
      footer={list.hasNextPage && nextPageState}
      onEndReached={list.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: LIST_GAP,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { gap: 14, paddingBottom: LIST_GAP },
  row: { paddingBottom: LIST_GAP },
});
