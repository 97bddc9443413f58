import type { CalendarUnit } from '@domkrat/core/finance/dateRanges';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../../theme';
import { SegmentedControl, type Option } from '../../../ui';
import { selectReportPeriod, useReportPeriod } from '../hooks/useReportPeriod';
import { DateRangeSheet } from './DateRangeSheet';

const PERIOD_OPTIONS: Option<CalendarUnit | 'custom'>[] = [
  { value: 'day', label: 'День' },
  { value: 'week', label: 'Неделя' },
  { value: 'month', label: 'Месяц' },
  { value: 'year', label: 'Год' },
  { value: 'custom', label: 'Период' },
];

export function ReportPeriodPicker(): ReactNode {
  const { range, unit } = useReportPeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <SegmentedControl
        variant="chips"
        options={PERIOD_OPTIONS}
        value={unit ?? 'custom'}
        onChange={(value) =>
          value === 'custom' ? setIsSheetOpen(true) : selectReportPeriod(value)
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onSelect={selectReportPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 4 },
});
