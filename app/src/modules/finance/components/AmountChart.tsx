import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatDateRange } from '@domkrat/core/finance/dateRanges';
import { round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useToday } from '../../../common/useNow';
import { useThemeColors } from '../../../theme';
import { ValueRow } from '../../../ui';
import type { AxisScale, ChartBar } from '../model/chartBars';

export const CHART_HEIGHT = 160;

interface Props {
  bars: readonly ChartBar[];
  scale: AxisScale;
}

/** A bar chart with the exact amount of the selected bar, which is the last one until a tap. */
export function AmountChart({ bars, scale }: Props): ReactNode {
  const colors = useThemeColors();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();

  const selectedBar = bars.find(({ range }) => range.start_date === tappedDate) ?? bars.at(-1);
  const points = bars.map(({ range, amount }) => ({
    date: range.start_date,
    value: amount / scale.divisor,
  }));
  const descriptions = bars.map(
    ({ range, amount }) => `${formatDateRange(range, today)}: ${formatMoney(amount)}`,
  );

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactNode {
    const isSelected = bars[bar.dataIndex] === selectedBar;
    const positiveColor = isSelected ? colors.brand : colors.accent;

    return (
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={Math.max(bar.height, 1.5)}
        rx={radius}
        fill={bar.value < 0 ? colors.error : positiveColor}
        fillOpacity={isSelected ? 1 : 0.65}
      />
    );
  }

  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={points}
            xKey="date"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            barRadius={4}
            barWidthRatio={0.85}
            yTickCount={3}
            showHorizontalGridLines={false}
            renderBar={renderBar}
            interaction={{ mode: 'tap', onSelect: ({ raw }) => setTappedDate(raw?.date) }}
            formatXLabel={(_date, index) => bars[index]?.axisLabel ?? ''}
            formatYLabel={(value) => formatNumber(round(value, 2))}
            accessibilityLabel={`График. ${descriptions.join('; ')}`}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              mutedText: colors.secondary,
              typography: { fontFamily: 'sans-serif' },
            }}
          />
        )}
      </View>
      {selectedBar && (
        <ValueRow
          label={formatDateRange(selectedBar.range, today)}
          value={formatMoney(selectedBar.amount)}
        />
      )}
    </>
  );
}

// The negative margin offsets the padding that the chart draws around its plot.
const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT, marginHorizontal: -12 } });
