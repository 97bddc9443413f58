import { chunk, clamp, range } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_PADDING } from '../theme';
import { Card } from './Card';
import { Column } from './layout';
import { MAX_FONT_SCALE } from './Text';

const CARD_PADDING = 6;

interface Props {
  /** At the default text size. Larger text widens the cells, so fewer columns fit. */
  minCellWidth: number;
  maxColumnCount: number;
  children: ReactNode;
}

/** A full-width card that lays its children out in equal columns. */
export function GridCard({ minCellWidth, maxColumnCount, children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * (SCREEN_PADDING + CARD_PADDING);
  const cellWidth = minCellWidth * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = clamp(Math.floor(contentWidth / cellWidth), 1, maxColumnCount);

  return (
    <Card gap={0} style={styles.card}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} fill>
              {cells[columnIndex]}
            </Column>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: CARD_PADDING },
  row: { flexDirection: 'row' },
});
