import type { CalendarUnit } from '@domkrat/core/finance/dateRanges';
import { useState, type ReactNode } from 'react';
import { ChipGroup, type Option } from '../../../ui';
import { selectReportPeriod, useReportPeriod } from '../hooks/useReportPeriod';
import { DateRangeSheet } from './DateRangeSheet';

const PERIOD_OPTIONS: Option<CalendarUnit | 'custom'>[] = [
  { value: 'day', label: 'День' },
  { value: 'week', label: 'Неделя' },
  { value: 'month', label: 'Месяц' },
  { value: 'year', label: 'Год' },
  { value: 'custom', label: 'Период' },
];

export function PeriodBar(): ReactNode {
  const { range, unit } = useReportPeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ChipGroup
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
    </>
  );
}
