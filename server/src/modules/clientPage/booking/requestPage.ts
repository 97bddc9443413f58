import { formatDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { isOpenRequest } from '@domkrat/core/onlineBooking/requests';
import type { BookingStatus } from '@domkrat/core/schedule/schemas';
import { upperFirst } from 'es-toolkit';
import { getToday } from '../../../context';
import { findBookingUrl } from '../../../database/onlineBookingQueries';
import { listRowsByIds } from '../../../database/rowsById';
import { catalogueServices } from '../../../database/schema/catalogue';
import { canVisitorCancel, type LinkedRequest } from '../../onlineBooking/visitorLinks';
import { renderDocument } from '../views/document';
import { renderFooter } from '../views/orderPage';
import { renderShopRow } from '../views/pageHeader';

const STATUS_TEXTS: Record<BookingStatus, [heading: string, hint: string]> = {
  requested: [
    'Заявка отправлена',
    'Мы придержали это время. Сохраните страницу: здесь появится наш ответ.',
  ],
  booked: ['Вы записаны', 'Запись подтверждена. Ждём вас!'],
  arrived: ['Автомобиль принят', 'Спасибо, что приехали.'],
  no_show: ['Визит не состоялся', 'Выберите другое время или позвоните нам.'],
  cancelled: [
    'Запись отменена',
    'Если вы её не отменяли, значит, принять вас в это время не получится. Выберите другое время или позвоните нам.',
  ],
};

/** The same for an unknown token, an expired link and a disabled page. */
export const UNAVAILABLE_PAGE = renderDocument(
  'Страница недоступна',
  html`<p class="detail">Онлайн-запись</p>
    <h1>Страница недоступна</h1>`,
  html`<section class="card stack">
    <h2>Позвоните в автосервис</h2>
    <p>Запись по этой ссылке выключена, или адрес скопирован не целиком.</p>
  </section>`,
);

function renderCancellationForm(path: string): Html {
  return html`<details>
    <summary>Отменить запись</summary>
    <form class="card stack" method="post" action="${path}/cancel">
      <p>После отмены это время сможет занять другой клиент.</p>
      <button class="button">Да, отменить</button>
    </form>
  </details>`;
}

/** Shows no name, phone or vehicle: after the confirmation they would disclose a known client. */
export async function renderRequestPage({ context, booking, path }: LinkedRequest): Promise<Html> {
  const { organisation, now } = context;
  const isExpired = booking.status === 'requested' && !isOpenRequest(booking, Date.parse(now));
  const status = isExpired ? 'cancelled' : booking.status;
  const [heading, hint] = STATUS_TEXTS[status];

  const services = await listRowsByIds(context, catalogueServices, booking.service_ids);
  const bookingUrl =
    (status === 'cancelled' || status === 'no_show') && (await findBookingUrl(context));

  return renderDocument(
    `${heading} — ${organisation.name}`,
    html`${renderShopRow(organisation)}
      <h1>${heading}</h1>`,
    html`<section class="card stack">
        <h2>
          ${upperFirst(formatDateTime(booking.start, organisation.time_zone, getToday(context)))}
        </h2>
        <p>${services.map(({ name }) => name).join(', ') || 'Осмотр автомобиля'}</p>
        <p class="notice ${status === 'booked' && 'success'}">${hint}</p>
      </section>
      ${bookingUrl && html`<a class="button filled" href="${bookingUrl}">Выбрать другое время</a>`}
      ${canVisitorCancel(booking, now) && renderCancellationForm(path)}
      ${renderFooter(organisation)}`,
  );
}
