import {
  formatDateTime,
  formatRelativeDate,
  formatTime,
  SHORT_WEEKDAY_NAMES,
} from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import {
  addDays,
  getLocalDate,
  getWeekdayIndex,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { groupBy, sortBy, upperFirst } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { renderFieldError } from './formFields';
import type { FormState } from './formInput';

const NEAREST_TIME_COUNT = 3;

/** The stylesheet uses the indexes to show the selected day's times and the button's label. */
interface OfferedTime {
  start: string;
  dayIndex: number;
  timeIndex: number;
  timeText: string;
  dateTimeText: string;
}

export interface OfferedDay {
  shortLabel: string;
  label: string;
  times: OfferedTime[];
}

function formatShortDate(date: LocalDate, today: LocalDate): string {
  return date <= addDays(today, 1)
    ? upperFirst(formatRelativeDate(date, today))
    : `${SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)]}, ${Number(date.slice(-2))}`;
}

export function groupStartsByDay(context: TenantContext, starts: string[]): OfferedDay[] {
  const timeZone = context.organisation.time_zone;
  const today = getToday(context);
  const startsByDate = groupBy(starts, (start) => getLocalDate(start, timeZone));

  return Object.entries(startsByDate).map(([date, dayStarts], dayIndex) => ({
    shortLabel: formatShortDate(date, today),
    label: upperFirst(formatRelativeDate(date, today)),
    times: dayStarts.map((start, timeIndex) => ({
      start,
      dayIndex,
      timeIndex,
      timeText: formatTime(start, timeZone),
      dateTimeText: formatDateTime(start, timeZone, today),
    })),
  }));
}

function renderTimeChip(time: OfferedTime, label: string, isChecked = false): Html {
  return html`<label class="chip">
    <input
      type="radio"
      name="start"
      value="${time.start}"
      data-day="${time.dayIndex}"
      data-time="${time.timeIndex}"
      ${isChecked && 'checked'}
    />
    <span>${label}</span>
  </label>`;
}

function renderNearestTimes(timesByDistance: OfferedTime[]): Html {
  const times = sortBy(timesByDistance.slice(0, NEAREST_TIME_COUNT), ['start']);

  return html`<div class="notice error stack" role="alert">
    <p>Это время уже занято. Ближайшее свободное:</p>
    <div class="chips">
      ${times.map((time) => renderTimeChip(time, upperFirst(time.dateTimeText)))}
    </div>
  </div>`;
}

export function renderTimeSection(days: OfferedDay[], { draft, errors, refusal }: FormState): Html {
  // Without a chosen start, the earliest time is the nearest.
  const chosenMs = Date.parse(draft.start) || 0;
  const timesByDistance = sortBy(
    days.flatMap((day) => day.times),
    [({ start }) => Math.abs(Date.parse(start) - chosenMs)],
  );

  const dayChips = days.map(
    ({ shortLabel }, index) =>
      html`<label class="chip">
        <input
          type="radio"
          name="day"
          value="${index}"
          ${index === timesByDistance[0]?.dayIndex && 'checked'}
        />
        <span>${shortLabel}</span>
      </label>`,
  );
  const timeGroups = days.map(
    ({ label, times }, index) =>
      html`<fieldset class="times" data-day="${index}">
        <legend class="detail">${label}</legend>
        <div class="chips">
          ${times.map((time) => renderTimeChip(time, time.timeText, time.start === draft.start))}
        </div>
      </fieldset>`,
  );

  return html`<fieldset class="current-work">
    <legend>Когда</legend>
    <div class="stack">
      ${refusal === 'slot_taken' && renderNearestTimes(timesByDistance)}
      <div class="chips days">${dayChips}</div>
      ${timeGroups} ${renderFieldError(errors?.start)}
    </div>
  </fieldset>`;
}

/** Holds a label for every offered time, of which the stylesheet shows the selected one. */
export function renderBookingButton(days: OfferedDay[]): Html {
  const labels = days.map(
    ({ times }, dayIndex) =>
      html`<span data-day="${dayIndex}">
        ${times.map((time) => html`<span data-time="${time.timeIndex}">на ${time.dateTimeText}</span>`)}
      </span>`,
  );

  return html`<button class="button filled current-work">Записаться ${labels}</button>`;
}
