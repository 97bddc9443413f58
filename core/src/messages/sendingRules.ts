import {
  addDays,
  DAY_MS,
  getLocalDate,
  getLocalMinutes,
  type Instant,
  type LocalDate,
} from '../common/localTime';
import type { MessageOrigin } from './schemas';

const SENDING_START_MINUTES = 9 * 60;
const SENDING_END_MINUTES = 20 * 60;

const OPT_OUT_PATTERNS = [
  /^(\/stop\b|\/?stop[.!]*$)/i,
  /отписаться/i,
  // «Стоп» starts a sentence as a whole word. «Стоп-сигнал» is often typed without its hyphen.
  /(^|[.!?…\n])[ "«/]*стоп(?![\p{L}\d]|[-‑]\p{L}|[ –—-]*сигнал)/iu,
];

export const REMINDER_INTERVAL_DAYS = 3;
export const REVIEW_REQUEST_INTERVAL_MS = 30 * DAY_MS;

/** WhatsApp accepts a typed text for this long after the client's last message. */
export const WHATSAPP_REPLY_WINDOW_MS = DAY_MS;

/** Automatic and bulk messages are sent from 09:00 until 20:00 in the organisation's time zone. */
export function canSendAt(origin: MessageOrigin, instant: Instant, timeZone: string): boolean {
  const minutes = getLocalMinutes(instant, timeZone);
  return origin === 'manual' || (minutes >= SENDING_START_MINUTES && minutes < SENDING_END_MINUTES);
}

/** Returns the first date on which a plan may get another reminder. */
export function getNextReminderDate(lastReminderAt: Instant, timeZone: string): LocalDate {
  return addDays(getLocalDate(lastReminderAt, timeZone), REMINDER_INTERVAL_DAYS);
}

/** Returns whether a client's reply withdraws the marketing consent. */
export function isOptOutText(text: string): boolean {
  return OPT_OUT_PATTERNS.some((pattern) => pattern.test(text.trim()));
}
