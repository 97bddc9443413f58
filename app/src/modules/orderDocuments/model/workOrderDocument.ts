import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { compact } from 'es-toolkit';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderLineTables } from './lineTables';
import type { OrderDocumentData } from './orderDocumentData';
import {
  buildFileName,
  formatNumberAndDate,
  renderClientAndVehicle,
  renderPartySignatures,
  renderWarranty,
} from './partySections';
import { renderPaymentTerms, renderTotals } from './totalsSection';

const CONTRACT_TEXTS = {
  name: 'Заказ-наряд',
  subtitle: 'Договор на техническое обслуживание и ремонт автомобиля',
  terms:
    'Автомобиль оставлен исполнителю на время работ. Дополнительные работы выполняются только с предварительного согласия заказчика. С перечнем, ценой и сроком работ заказчик согласен, экземпляр договора получил.',
};

const ESTIMATE_TEXTS = {
  name: 'Предварительный расчёт',
  subtitle: 'Смета на техническое обслуживание и ремонт автомобиля',
  terms:
    'Смета становится частью договора после подтверждения заказчиком. Дополнительные работы выполняются только с его предварительного согласия.',
};

function renderIntake({ order, organisation: { time_zone } }: OrderDocumentData): Html {
  const photoNote =
    order.photos.length > 0 &&
    `Фотофиксация: ${formatCount(order.photos.length, ['снимок', 'снимка', 'снимков'])}`;

  return html`<h2>Приём автомобиля</h2>
    <div class="columns">
      ${renderFields([
        ['Принят', formatNumericDateTime(order.created_at, time_zone)],
        [
          'Срок готовности',
          order.promised_at && formatNumericDateTime(order.promised_at, time_zone),
        ],
      ])}
      ${renderFields([
        ['№ двигателя, шасси', null],
        ['Комплектность', null],
      ])}
    </div>
    ${renderFields([
      ['Причина обращения', order.complaint],
      ['Повреждения', compact([order.visible_damage, photoNote]).join('\n')],
    ])}`;
}

/** Builds the written contract, which also serves as the acceptance act. A draft is an estimate. */
export function buildWorkOrderDocument(data: OrderDocumentData): PdfDocument {
  const { order, organisation, employees } = data;
  const isEstimate = order.status === 'draft';
  const { name, subtitle, terms } = isEstimate ? ESTIMATE_TEXTS : CONTRACT_TEXTS;
  const title = `${name} ${formatNumberAndDate(data, order.created_at)}`;

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    <p>${subtitle}</p>
    ${order.status === 'cancelled' && html`<p><b>Заказ отменён:</b> ${order.cancellation_reason}</p>`}
    ${renderClientAndVehicle(data)} ${!isEstimate && renderIntake(data)} ${renderLineTables(data)}
    <section class="unbroken">
      ${renderTotals(data)} ${renderPaymentTerms(order)} ${renderWarranty(data)}
      <p>${terms}</p>
      ${renderPartySignatures(data, employees.get(order.created_by))}
    </section>`;

  return { markup: renderPrintPage(title, body), fileName: buildFileName(name, data) };
}
