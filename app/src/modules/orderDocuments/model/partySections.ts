import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { getLocalDate, type Instant } from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import type { Employee } from '@domkrat/core/employees/schemas';
import { getRoleLabel } from '../../../common/enumLabels';
import { formatMileage, formatVehicleWithYear } from '../../clients/model/clientLabels';
import { renderFields, renderSignature } from '../../documents/model/printLayout';
import type { OrderDocumentData } from './orderDocumentData';

/** Formats as `№ 1042 от 15 января 2027 г.`. An order without a number is `б/н`. */
export function formatNumberAndDate(
  { order, organisation }: OrderDocumentData,
  issuedAt: Instant,
): string {
  const number = order.number === null ? 'б/н' : `№ ${order.number}`;
  return `${number} от ${formatFullDate(getLocalDate(issuedAt, organisation.time_zone))} г.`;
}

export function buildFileName(documentName: string, { order }: OrderDocumentData): string {
  return `${documentName} ${order.number ?? 'без номера'}.pdf`;
}

export function renderClientAndVehicle({ order, client, vehicle }: OrderDocumentData): Html {
  return html`<div class="columns">
    <section>
      <h2>Заказчик</h2>
      ${renderFields([
        ['Ф. И. О.', html`<b>${client.name}</b>`],
        ['Телефон', client.phone && formatPhone(client.phone)],
        ['Адрес', client.address],
      ])}
    </section>
    <section>
      <h2>Автомобиль</h2>
      ${renderFields([
        ['Марка, модель', html`<b>${formatVehicleWithYear(vehicle)}</b>`],
        ['Госномер', vehicle.plate],
        ['VIN, № кузова', vehicle.vin],
        ['Пробег', order.mileage !== null && formatMileage(order.mileage)],
      ])}
    </section>
  </div>`;
}

export function renderWarranty({ organisation }: OrderDocumentData): Html {
  const warrantyText =
    organisation.warranty_text || 'в соответствии с Законом РФ «О защите прав потребителей».';
  return html`<p><b>Гарантия:</b> <span class="multiline">${warrantyText}</span></p>`;
}

export function renderPartySignatures(
  { client }: OrderDocumentData,
  employee: Employee | undefined,
): Html {
  const position = employee ? `: ${getRoleLabel(employee.role).toLowerCase()}` : '';

  return html`<div class="columns">
    ${renderSignature(`Исполнитель${position}`, employee?.name ?? '')}
    ${renderSignature('Заказчик', client.name)}
  </div>`;
}
