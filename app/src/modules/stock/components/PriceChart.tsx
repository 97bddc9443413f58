import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import type { PriceChange } from '@domkrat/core/stock/schemas';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useOrganisation } from '../../../sync/useCache';
import { useThemeColors } from '../../../theme';

const CHART_HEIGHT = 170;

/** `changes` are newest first. Points are evenly spaced, so changes of one day stay apart. */
export function PriceChart({ changes }: { changes: readonly PriceChange[] }): ReactNode {
  const colors = useThemeColors();
  const { time_zone } = useOrganisation();
  const [width, setWidth] = useState(0);

  const points = [...changes].reverse().map(({ id, price, at }) => ({
    id,
    price,
    dateText: formatNumericDate(getLocalDate(at, time_zone)),
  }));
  const description = points.map(({ dateText, price }) => `${dateText}: ${formatMoney(price)}`);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          data={points}
          xKey="id"
          yKey="price"
          width={width}
          height={CHART_HEIGHT}
          area
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={{ includeZero: false, nice: true }}
          formatXLabel={(id) => points.find((point) => point.id === id)?.dateText ?? ''}
          formatYLabel={(price) => formatAmount(Math.round(price))}
          accessibilityLabel={`График цены. ${description.join('; ')}`}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.border,
            axis: colors.border,
            text: colors.text,
            mutedText: colors.secondary,
            series: [colors.accent],
            typography: { fontFamily: 'sans-serif' },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT } });
