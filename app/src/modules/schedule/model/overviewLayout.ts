import { subtractIntervals } from '@domkrat/core/schedule/intervals';
import type { TimeRange } from '@domkrat/core/schedule/schemas';
import { maxBy, range } from 'es-toolkit';
import { getUsedRange, splitFreeTime, type DayBlock, type DayColumn } from './dayLayout';

const MIN_HOUR_LABEL_WIDTH = 20;

/** A horizontal position within the track, in dp. */
export interface Frame {
  left: number;
  width: number;
}

export interface OverviewRow {
  column: DayColumn;
  blocks: { block: DayBlock; frame: Frame }[];
  /** The free working time, split at each hour. */
  cells: { start: number; frame: Frame }[];
  /** The time before and after working hours, or the whole of a day off. */
  offFrames: Frame[];
  /** The widest part of a day off that no booking covers. */
  dayOffLabelFrame: Frame | undefined;
}

export interface OverviewLayout {
  hours: { hour: number; left: number }[];
  rows: OverviewRow[];
  /** Null when the current time is outside the drawn hours. */
  nowLeft: number | null;
}

/** Fits all working hours and bookings of the day, rounded to whole hours, into `trackWidth`. */
export function buildOverviewLayout(
  columns: DayColumn[],
  trackWidth: number,
  nowMinutes: number | null,
): OverviewLayout {
  const usedRange = getUsedRange(columns);
  const startHour = Math.floor(usedRange.start / 60);
  const endHour = Math.ceil(usedRange.end / 60);
  const day = { start: startHour * 60, end: endHour * 60 };
  const hourWidth = trackWidth / (endHour - startHour);

  const getLeft = (minutes: number): number => ((minutes - day.start) / 60) * hourWidth;
  const getFrame = ({ start, end }: TimeRange): Frame => ({
    left: getLeft(start),
    width: getLeft(end) - getLeft(start),
  });

  function buildRow(column: DayColumn): OverviewRow {
    const { workingRange, blocks } = column;
    const labelRange = workingRange
      ? undefined
      : maxBy(subtractIntervals(day, blocks), ({ start, end }) => end - start);

    return {
      column,
      blocks: blocks.map((block) => ({ block, frame: getFrame(block) })),
      cells: splitFreeTime(column, 60).map((cell) => ({
        start: cell.start,
        frame: getFrame(cell),
      })),
      offFrames: subtractIntervals(day, workingRange ? [workingRange] : []).map(getFrame),
      dayOffLabelFrame: labelRange && getFrame(labelRange),
    };
  }

  const hourStep = Math.ceil(MIN_HOUR_LABEL_WIDTH / hourWidth);
  const isNowVisible = nowMinutes !== null && day.start <= nowMinutes && nowMinutes <= day.end;

  return {
    hours: range(startHour, endHour, hourStep).map((hour) => ({ hour, left: getLeft(hour * 60) })),
    rows: columns.map(buildRow),
    nowLeft: isNowVisible ? getLeft(nowMinutes) : null,
  };
}
