import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { getLocalDate, type Instant } from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import type { Signer } from '@domkrat/core/orders/handoverSnapshot';
import { compact } from 'es-toolkit';
import { getRoleLabel } from '../../../common/enumLabels';
import { formatMileage, formatVehicleWithYear } from '../../clients/model/clientLabels';
import { renderFields, renderSignature, type PrintField } from '../../documents/model/printLayout';
import type { PrintedValues } from './orderDocumentData';

/** Formats as `№ 1042 от 15 января 2027 г.`. An order without a number is `б/н`. */
export function formatNumberAndDate(
  { order, organisation }: PrintedValues,
  issuedAt: Instant,
): string {
  const number = order.number === null ? 'б/н' : `№ ${order.number}`;
  return `${number} от ${formatFullDate(getLocalDate(issuedAt, organisation.time_zone))} г.`;
}

export function buildFileName(documentName: string, { order }: PrintedValues): string {
  return `${documentName} ${order.number ?? 'без номера'}.pdf`;
}

export function renderClient(client: NonNullable<PrintedValues['client']>): Html {
  const name = html`<b>${client.name}</b>`;
  const phoneField: PrintField = ['Телефон', client.phone && formatPhone(client.phone)];
  const fields: PrintField[] =
    client.kind === 'company'
      ? [
          ['Наименование', name],
          [client.kpp ? 'ИНН / КПП' : 'ИНН', compact([client.tax_id, client.kpp]).join(' / ')],
          ['Юридический адрес', client.address],
          phoneField,
        ]
      : [['Ф. И. О.', name], phoneField, ['Адрес', client.address]];

  return html`<section>
    <h2>Заказчик</h2>
    ${renderFields(fields)}
  </section>`;
}

export function renderClientAndVehicle({ order, client, vehicle }: PrintedValues): Html {
  const vehicleSection =
    vehicle &&
    html`<section>
      <h2>Автомобиль</h2>
      ${renderFields([
        ['Марка, модель', html`<b>${formatVehicleWithYear(vehicle)}</b>`],
        ['Госномер', vehicle.plate || 'отсутствует'],
        ['VIN, № кузова', vehicle.vin],
        ['Пробег', order.mileage !== null && formatMileage(order.mileage)],
      ])}
    </section>`;

  return html`<div class="columns">${client && renderClient(client)} ${vehicleSection}</div>`;
}

const MAX_SHORT_WARRANTY_LENGTH = 800;
const MAX_SHORT_WARRANTY_LINE_COUNT = 8;

/**
 * A long warranty text prints before the totals. Between the totals and the signatures it would
 * make their block taller than a page and split it.
 */
export function hasLongWarranty({ organisation: { warranty_text } }: PrintedValues): boolean {
  return (
    warranty_text.length > MAX_SHORT_WARRANTY_LENGTH ||
    warranty_text.split('\n').length > MAX_SHORT_WARRANTY_LINE_COUNT
  );
}

export function renderWarranty({ organisation }: PrintedValues): Html {
  const warrantyText =
    organisation.warranty_text || 'в соответствии с Законом РФ «О защите прав потребителей».';
  return html`<p><b>Гарантия:</b> <span class="multiline">${warrantyText}</span></p>`;
}

export function renderPartySignatures({ client }: PrintedValues, employee: Signer | null): Html {
  const position = employee ? `: ${getRoleLabel(employee.role).toLowerCase()}` : '';

  return html`<div class="columns">
    ${renderSignature(`Исполнитель${position}`, employee?.name ?? '')}
    ${renderSignature('Заказчик', client?.kind === 'company' ? '' : (client?.name ?? ''))}
  </div>`;
}
