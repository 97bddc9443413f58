import { formatDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import type { OrderStatus } from '@domkrat/core/orders/schemas';
import { getToday } from '../../../context';
import type { VehicleRow } from '../../../database/schema/clients';
import type { OrganisationRow } from '../../../database/schema/organisations';
import type { PageData } from '../pageData';

const STATUS_HEADINGS: Record<OrderStatus, string> = {
  draft: 'Расчёт стоимости',
  open: 'Автомобиль в работе',
  ready: 'Автомобиль готов',
  closed: 'Автомобиль выдан',
  cancelled: 'Заказ отменён',
};

const HEADINGS_WITHOUT_VEHICLE: Record<OrderStatus, string> = {
  ...STATUS_HEADINGS,
  open: 'Заказ в работе',
  ready: 'Заказ готов',
  closed: 'Заказ выдан',
};

const STEP_LABELS = ['Принят', 'В работе', 'Готов', 'Выдан'];
const STEP_INDEXES: Partial<Record<OrderStatus, number>> = { open: 1, ready: 2, closed: 3 };

function getHeading({ order, vehicle, isInIntake }: PageData): string {
  if (isInIntake) {
    return vehicle ? 'Автомобиль принят' : 'Заказ принят';
  }
  return (vehicle ? STATUS_HEADINGS : HEADINGS_WITHOUT_VEHICLE)[order.status];
}

function renderSteps({ order, isInIntake }: PageData): HtmlValue {
  const currentIndex = isInIntake ? 0 : STEP_INDEXES[order.status];
  const steps = STEP_LABELS.map(
    (label, index) =>
      html`<li aria-current="${index === currentIndex ? 'step' : 'false'}">${label}</li>`,
  );

  return (
    currentIndex !== undefined &&
    html`<ol class="steps">
      ${steps}
    </ol>`
  );
}

export function renderPlate({
  plate,
  plate_format,
}: Pick<VehicleRow, 'plate' | 'plate_format'>): Html {
  const series = `${plate.slice(0, 1)} ${plate.slice(1, 4)} ${plate.slice(4, 6)}`;
  const parts = plate_format === 'ru' ? [series, plate.slice(6)] : [plate];

  return html`<p class="plate">${parts.map((part) => html`<span>${part}</span>`)}</p>`;
}

function renderVehicle(vehicle: VehicleRow): Html {
  return html`<div class="row centered">
    <strong>${`${vehicle.make} ${vehicle.model}`.trim() || 'Автомобиль'}</strong>
    ${vehicle.plate && renderPlate(vehicle)}
  </div>`;
}

function formatSubtitle({ context, order }: PageData): string {
  const title = `Заказ № ${order.number}`;
  const formatInstant = (instant: string): string =>
    formatDateTime(instant, context.organisation.time_zone, getToday(context));

  if (order.closed_at) {
    return `${title} · ${formatInstant(order.closed_at)}`;
  }
  if (order.status === 'open' && order.promised_at) {
    return `${title} · срок: ${formatInstant(order.promised_at)}`;
  }
  return order.status === 'ready' ? `${title} · можно забирать` : title;
}

export function renderShopRow({ name, phone }: OrganisationRow): Html {
  return html`<div class="row centered">
    <strong>${name}</strong>
    ${phone && html`<a class="button" href="tel:${phone}">Позвонить</a>`}
  </div>`;
}

export function renderPageHeader(page: PageData): Html {
  const { vehicle } = page;

  return html`
    ${renderShopRow(page.context.organisation)}
    <div>
      <h1>${getHeading(page)}</h1>
      <p class="detail">${formatSubtitle(page)}</p>
    </div>
    ${vehicle && renderVehicle(vehicle)} ${renderSteps(page)}
  `;
}
