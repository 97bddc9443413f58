import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMenuItems } from '../../../navigation/useMenuItems';
import { GridCard, IconTile, PressableView, Section, Text } from '../../../ui';
import { useAttentionEntries } from '../hooks/useAttentionEntries';

const MIN_CELL_WIDTH = 150;

/** Renders nothing when the employee has nothing to attend to. */
export function AttentionSection(): ReactNode {
  const items = useMenuItems(useAttentionEntries());
  if (items.length === 0) {
    return null;
  }

  return (
    <Section title="Требует внимания">
      <GridCard minCellWidth={MIN_CELL_WIDTH} maxColumnCount={Math.min(items.length, 2)}>
        {items.map(({ title, icon, iconTone, onPress }) => (
          <PressableView key={title} onPress={onPress} style={styles.cell}>
            <IconTile icon={icon} tone={iconTone} size={32} />
            <Text fill variant="chip">
              {title}
            </Text>
          </PressableView>
        ))}
      </GridCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    padding: 6,
  },
});
