import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { MechanicCalendar } from '@domkrat/core/schedule/workingHours';
import type { BookingPage, WorkOption } from '../../onlineBooking/bookingPage';
import { findOpeningHours } from '../../onlineBooking/findOpeningHours';
import {
  listOfferedStarts,
  loadOfferedCalendar,
  loadOfferedSchedule,
} from '../../onlineBooking/offeredSlots';
import { renderDocument } from '../views/document';
import { renderFooter } from '../views/orderPage';
import { renderContactSection, renderFieldError, renderWorkSection } from './formFields';
import type { Draft, FormState } from './formInput';
import { FORM_STYLES } from './formStyles';
import { groupStartsByDay, renderBookingButton, renderTimeSection } from './timeSection';

/** The same for every limit, so that it discloses nothing about a phone. */
const LIMIT_MESSAGE = 'Сейчас не получается принять заявку. Позвоните нам, и мы вас запишем.';
const BUSY_MESSAGE = 'Не удалось отправить заявку. Нажмите «Записаться» ещё раз.';
const NO_TIME_MESSAGE =
  'На ближайшие две недели свободного времени для этих работ нет. Позвоните нам, и мы его подберём.';

export function listSelectedWork({ workOptions }: BookingPage, draft: Draft): WorkOption[] {
  return workOptions.filter(({ id }) => draft.work.includes(id));
}

function renderFormDocument(
  { context }: BookingPage,
  calendar: MechanicCalendar,
  form: Html,
): Html {
  const { organisation } = context;
  const hours = findOpeningHours(context, calendar);
  const hoursText =
    hours && `с\u00a0${formatTimeOfDay(hours.start)}\u00a0до\u00a0${formatTimeOfDay(hours.end)}`;

  const header = html`<div>
    <h1>${organisation.name}</h1>
    <p class="detail">${joinDetails(['Онлайн-запись', organisation.address, hoursText])}</p>
  </div>`;

  return renderDocument(
    `Онлайн-запись — ${organisation.name}`,
    header,
    html`${form} ${renderFooter(organisation)}`,
    FORM_STYLES,
  );
}

function renderCallNotice({ context }: BookingPage, message: string): Html {
  const { phone } = context.organisation;

  return html`<div class="notice error stack" role="alert">
    <p>${message}</p>
    ${phone && html`<a class="button" href="tel:${phone}">Позвонить</a>`}
  </div>`;
}

/** The first step. Its form has no personal data, so it is the only one that is sent with GET. */
export async function renderWorkPage(page: BookingPage, state: FormState): Promise<Html> {
  return renderFormDocument(
    page,
    await loadOfferedCalendar(page.context),
    html`<form method="get" action="${page.path}#time">
      <div class="stack" id="time">
        ${renderFieldError(state.errors?.work)} ${renderWorkSection(page, state)}
      </div>
      <div class="action-bar">
        <button class="button filled" name="intent" value="refresh">Выбрать время</button>
      </div>
    </form>`,
  );
}

export async function renderFormPage(page: BookingPage, state: FormState): Promise<Html> {
  const work = listSelectedWork(page, state.draft);
  const schedule = await loadOfferedSchedule(page.context);
  const starts = work.length > 0 ? listOfferedStarts(page.context, schedule, work) : [];
  const days = groupStartsByDay(page.context, starts);
  const hasTimes = days.length > 0;

  return renderFormDocument(
    page,
    schedule,
    html`<form method="post" action="${page.path}#time">
      <input type="hidden" name="submission_key" value="${state.draft.submission_key}" />
      ${renderWorkSection(page, state)}
      <section class="stack" id="time">
        ${renderFieldError(state.errors?.work)}
        ${state.refusal === 'limit_reached' && renderCallNotice(page, LIMIT_MESSAGE)}
        ${state.refusal === 'server_busy' && renderCallNotice(page, BUSY_MESSAGE)}
        ${work.length > 0 && !hasTimes && renderCallNotice(page, NO_TIME_MESSAGE)}
        ${hasTimes && renderTimeSection(days, state)}
      </section>
      ${renderContactSection(page, state)}
      <div class="action-bar">
        ${hasTimes && renderBookingButton(days)}
        <button class="button filled" name="intent" value="refresh" formnovalidate>
          Выбрать время
        </button>
      </div>
    </form>`,
  );
}
