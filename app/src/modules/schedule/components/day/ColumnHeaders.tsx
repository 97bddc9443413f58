import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../../../../theme';
import { Column, ProgressBar, Row, Text } from '../../../../ui';
import type { GridSurface } from '../../hooks/useGridSurface';
import type { DayColumn } from '../../model/dayLayout';
import { TIME_AXIS_WIDTH } from '../../model/dragGeometry';
import { HIGH_WORKLOAD_PERCENT } from '../../model/scheduleLabels';

export const COLUMN_HEADER_HEIGHT = 46;

const MAX_FONT_SCALE = 1.2;

export function ColumnHeaders({
  columns,
  surface,
}: {
  columns: DayColumn[];
  surface: GridSurface;
}): ReactNode {
  const styles = useStyles();
  const { metrics, scrollX } = surface;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={styles.bar}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.headers, scrollStyle]}>
          {columns.map(({ key, title, workingRange, workloadPercent }) => (
            <Column key={key} style={[styles.header, { width: metrics.columnWidth }]}>
              <Text
                variant="label"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {title}
              </Text>
              <Row gap={4} style={styles.workload}>
                <Column fill>
                  <ProgressBar
                    label={`Загрузка: ${title}`}
                    fraction={workloadPercent / 100}
                    color={workloadPercent >= HIGH_WORKLOAD_PERCENT ? 'warning' : 'accent'}
                  />
                </Column>
                <Text variant="footnote" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {workingRange ? `${workloadPercent}%` : '—'}
                </Text>
              </Row>
            </Column>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: COLUMN_HEADER_HEIGHT,
    paddingLeft: TIME_AXIS_WIDTH,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  headers: { flexDirection: 'row' },
  header: { paddingLeft: 4 },
  workload: { paddingRight: 6 },
}));
