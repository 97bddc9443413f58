import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatSignedNumber } from '@domkrat/core/common/numberFormat';
import { RECENT_REVENUE_DAY_COUNT, type RevenueByDate } from '@domkrat/core/dashboard/schemas';
import { rangeRight } from 'es-toolkit';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { CORNER_RADII, createStylesHook, useThemeColors } from '../../../theme';
import { Column, FigureText, Icon, PressableView, Row, Text } from '../../../ui';
import { useOpenTodayRevenue } from '../../finance/hooks/useOpenTodayRevenue';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 62;

export function RevenueCard({
  revenueByDate,
  today,
}: {
  revenueByDate: RevenueByDate;
  today: LocalDate;
}): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const openTodayRevenue = useOpenTodayRevenue();

  const dailyAmounts = rangeRight(RECENT_REVENUE_DAY_COUNT).map(
    (age) => revenueByDate[addDays(today, -age)] ?? 0,
  );
  const [yesterdayAmount = 0, todayAmount = 0] = dailyAmounts.slice(-2);
  const maxAmount = Math.max(...dailyAmounts, 1);
  const changePercent =
    yesterdayAmount > 0 && todayAmount > 0
      ? Math.round((todayAmount / yesterdayAmount - 1) * 100)
      : null;
  const amountText = formatMoney(todayAmount);
  const label = `Выручка сегодня: ${amountText}`;

  const content = (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="revenue" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#revenue)" />
      </Svg>
      <Row style={styles.content}>
        <Column fill gap={2} align="flex-start">
          <Text color="onBandSecondary">Выручка сегодня</Text>
          <FigureText variant="figure" color="onBand">
            {amountText}
          </FigureText>
          <Row gap={4} style={styles.trend}>
            {changePercent !== null && (
              <Icon
                icon={changePercent < 0 ? TrendDownIcon : TrendUpIcon}
                size={14}
                color="onBand"
              />
            )}
            <Text variant="caption" color="onBand">
              {changePercent === null
                ? `Вчера ${formatMoney(yesterdayAmount)}`
                : `${formatSignedNumber(changePercent)}% ко вчерашней`}
            </Text>
          </Row>
        </Column>
        <Row gap={4} align="flex-end" style={styles.chart}>
          {dailyAmounts.map((amount, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index < dailyAmounts.length - 1 && styles.pastBar,
                { height: Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT) },
              ]}
            />
          ))}
        </Row>
      </Row>
    </>
  );

  return openTodayRevenue ? (
    <PressableView aria-label={label} onPress={openTodayRevenue} style={styles.card}>
      {content}
    </PressableView>
  ) : (
    <View accessible aria-label={label} style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: CORNER_RADII.figure, overflow: 'hidden' },
  content: { padding: 20 },
  trend: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: CORNER_RADII.badge,
    backgroundColor: colors.bandControl,
  },
  chart: { height: MAX_BAR_HEIGHT },
  bar: { width: 9, borderRadius: 4, backgroundColor: colors.onBand },
  pastBar: { opacity: 0.35 },
}));
