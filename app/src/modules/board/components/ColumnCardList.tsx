import type { SystemStatus } from '@domkrat/core/board/schemas';
import { FlashList } from '@shopify/flash-list';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { KanbanIcon } from 'phosphor-react-native/src/icons/Kanban';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { KeyboardSpacer, NoMatchMessage, StateMessage, type IconComponent } from '../../../ui';
import { useRefreshControl } from '../../../ui/useRefreshControl';
import type { ColumnOrders } from '../model/boardColumns';
import { DraggableCard, type CardControls } from './DraggableCard';

const DRAG_HINT = 'Удерживайте карточку и перетащите её сюда.';

const EMPTY_STATES: Record<SystemStatus, { icon: IconComponent; title: string; hint: string }> = {
  intake: {
    icon: CarIcon,
    title: 'Новых заказов нет',
    hint: 'Принятый автомобиль появится здесь.',
  },
  in_progress: { icon: WrenchIcon, title: 'Заказов в работе нет', hint: DRAG_HINT },
  custom: { icon: KanbanIcon, title: 'На этом этапе пусто', hint: DRAG_HINT },
  ready: { icon: CheckCircleIcon, title: 'Готовых заказов нет', hint: DRAG_HINT },
  handed_over: {
    icon: KeyIcon,
    title: 'Выдач пока не было',
    hint: 'Здесь заказы, выданные сегодня и вчера.',
  },
};

interface Props {
  group: ColumnOrders;
  columnIndex: number;
  width: number;
  isSearching: boolean;
  isDropTarget: boolean;
  controls: CardControls;
}

export function ColumnCardList({
  group: { column, orders },
  columnIndex,
  width,
  isSearching,
  isDropTarget,
  controls,
}: Props): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();

  return (
    <View
      role="group"
      aria-label={column.title}
      style={[{ width }, isDropTarget && styles.dropTarget]}
    >
      <FlashList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <DraggableCard order={item} columnIndex={columnIndex} controls={controls} />
        )}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            {isSearching ? (
              <NoMatchMessage />
            ) : (
              <StateMessage
                {...getEnumEntry(EMPTY_STATES, column.system_status, EMPTY_STATES.custom)}
              />
            )}
          </View>
        }
        ListFooterComponent={KeyboardSpacer}
        refreshControl={refreshControl}
        // By default a card inserted at the top stays above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The last card scrolls clear of the floating button.
  content: { paddingBottom: 88 },
  dropTarget: { borderRadius: CORNER_RADII.card, backgroundColor: colors.brandTint },
  emptyState: {
    borderRadius: CORNER_RADII.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
