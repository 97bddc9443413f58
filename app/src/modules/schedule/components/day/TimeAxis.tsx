import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../../../theme';
import { Text } from '../../../../ui';
import { HOUR_HEIGHT, MINUTE_HEIGHT, TIME_AXIS_WIDTH } from '../../model/dragGeometry';

const HOURS = range(1, 24);
const LABEL_HEIGHT = 18;

/** `nowMinutes` is null on any day but today. */
export function TimeAxis({ nowMinutes }: { nowMinutes: number | null }): ReactNode {
  const styles = useStyles();
  const isCoveredByNow = (hour: number): boolean =>
    nowMinutes !== null && Math.abs(hour * 60 - nowMinutes) * MINUTE_HEIGHT < LABEL_HEIGHT;

  return (
    <View style={styles.axis}>
      {HOURS.filter((hour) => !isCoveredByNow(hour)).map((hour) => (
        <View key={hour} style={[styles.label, { top: hour * HOUR_HEIGHT }]}>
          <Text variant="footnote" color="secondary" allowFontScaling={false}>
            {formatTimeOfDay(hour * 60)}
          </Text>
        </View>
      ))}
      {nowMinutes !== null && (
        <View style={[styles.label, styles.nowLabel, { top: nowMinutes * MINUTE_HEIGHT }]}>
          <Text variant="footnote" color="onError" allowFontScaling={false}>
            {formatTimeOfDay(nowMinutes)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function HourLines(): ReactNode {
  const styles = useStyles();
  return HOURS.map((hour) => (
    <View key={hour} style={[styles.line, { top: hour * HOUR_HEIGHT }]} />
  ));
}

/** Draws the line below `children`, and a translucent copy above them that keeps their text legible. */
export function NowLine({
  nowMinutes,
  children,
}: {
  nowMinutes: number | null;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const lineStyle = nowMinutes !== null && [
    styles.line,
    styles.nowLine,
    { top: nowMinutes * MINUTE_HEIGHT },
  ];

  return (
    <>
      {lineStyle && <View style={lineStyle} />}
      {children}
      {lineStyle && <View style={[lineStyle, styles.translucent]} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { width: TIME_AXIS_WIDTH },
  label: {
    position: 'absolute',
    left: 4,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nowLabel: { borderRadius: LABEL_HEIGHT / 2, backgroundColor: colors.error },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  translucent: { opacity: 0.3 },
  nowLine: { height: 2, marginTop: -1, backgroundColor: colors.error },
}));
