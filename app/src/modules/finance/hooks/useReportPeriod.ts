import {
  formatDateRange,
  getRangeToDate,
  type CalendarUnit,
  type DateRange,
} from '@domkrat/core/finance/dateRanges';
import { create } from 'zustand';
import { useToday } from '../../../common/useNow';

/** A calendar unit stands for its current instance through today. */
type PeriodSelection = CalendarUnit | DateRange;

export interface ReportPeriod {
  range: DateRange;
  /** Undefined for a custom range. */
  unit: CalendarUnit | undefined;
  label: string;
}

const usePeriodStore = create<{ selection: PeriodSelection }>(() => ({ selection: 'month' }));

export function selectReportPeriod(selection: PeriodSelection): void {
  usePeriodStore.setState({ selection });
}

/** Returns the period that all finance screens share. */
export function useReportPeriod(): ReportPeriod {
  const selection = usePeriodStore((state) => state.selection);
  const today = useToday();
  const isUnit = typeof selection === 'string';
  const range = isUnit ? getRangeToDate(selection, today) : selection;

  return { range, unit: isUnit ? selection : undefined, label: formatDateRange(range, today) };
}
