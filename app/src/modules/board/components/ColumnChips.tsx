import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../../theme';
import { Chip } from '../../../ui';
import type { ColumnOrders } from '../model/boardColumns';

/** Keeps the previous chip in view to the left of the selected one. */
const SELECTED_CHIP_INSET = 130;

interface Props {
  groups: ColumnOrders[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A strip of chips that scrolls with the board. */
export function ColumnChips({ groups, selectedIndex, onSelect }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<number, number>());

  useEffect(() => {
    const chipOffset = chipOffsets.current.get(selectedIndex) ?? 0;
    strip.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET), animated: true });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {groups.map(({ column, orders }, index) => (
        <View
          key={column.id}
          style={styles.touchArea}
          onLayout={({ nativeEvent }) => chipOffsets.current.set(index, nativeEvent.layout.x)}
        >
          <Chip
            label={`${column.title} ${orders.length}`}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  // A chip's hitSlop does not extend past its parent.
  touchArea: { paddingVertical: 4 },
});
