import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, createStylesHook, SCREEN_PADDING } from '../../../../theme';
import { Text } from '../../../../ui';
import { TIME_AXIS_WIDTH } from '../../model/dragGeometry';

/** Overlays the grid without intercepting its touches. */
export function EmptyDayHint({ canBook }: { canBook: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <Text variant="rowTitle" align="center">
        На этот день записей нет
      </Text>
      {canBook && (
        <Text variant="detail" color="secondary" align="center">
          Нажмите на нужное время, чтобы записать клиента
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: {
    position: 'absolute',
    top: '45%',
    left: TIME_AXIS_WIDTH + SCREEN_PADDING,
    right: SCREEN_PADDING,
    gap: 2,
    padding: 12,
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.brandTint,
    pointerEvents: 'none',
  },
}));
