import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { getIntakeTime } from '@domkrat/core/orders/acceptance';
import { compact } from 'es-toolkit';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderDamageDiagram } from './damageSection';
import { renderLineTables } from './lineTables';
import {
  resolvePrintedValues,
  type OrderDocumentData,
  type PrintedValues,
} from './orderDocumentData';
import {
  buildFileName,
  formatNumberAndDate,
  hasLongWarranty,
  renderClientAndVehicle,
  renderPartySignatures,
  renderWarranty,
} from './partySections';
import { renderPaymentTerms, renderTotals } from './totalsSection';

interface DocumentTexts {
  name: string;
  subtitle: string;
  terms: string;
}

function getDocumentTexts({ order, vehicle }: PrintedValues): DocumentTexts {
  const regularSubject = vehicle
    ? 'техническое обслуживание и ремонт автомобиля'
    : 'выполнение работ';
  const subject = order.kind === 'warranty' ? 'гарантийный ремонт' : regularSubject;

  if (order.status === 'draft') {
    return {
      name: 'Предварительный расчёт',
      subtitle: `Смета на ${subject}`,
      terms:
        'Смета становится частью договора после подтверждения заказчиком. Дополнительные работы выполняются только с его предварительного согласия.',
    };
  }

  const custodyText = vehicle ? 'Автомобиль оставлен исполнителю на время работ. ' : '';
  return {
    name: 'Заказ-наряд',
    subtitle: `Договор на ${subject}`,
    terms: `${custodyText}Дополнительные работы выполняются только с предварительного согласия заказчика. С перечнем, ценой и сроком работ заказчик согласен, экземпляр договора получил.`,
  };
}

function renderIntake({ order, vehicle, organisation: { time_zone } }: PrintedValues): Html {
  const hasMarks = order.damage_marks.length > 0;
  const damageTexts = compact([
    order.visible_damage,
    hasMarks && 'Отмечены на схеме',
    order.photo_count > 0 &&
      `Фотофиксация: ${formatCount(order.photo_count, ['снимок', 'снимка', 'снимков'])}`,
  ]);
  const vehicleFields =
    vehicle &&
    renderFields([
      ['№ двигателя, шасси', null],
      ['Комплектность', null],
    ]);

  return html`<h2>${vehicle ? 'Приём автомобиля' : 'Приём заказа'}</h2>
    <div class="columns">
      ${renderFields([
        ['Принят', order.accepted_at && formatNumericDateTime(order.accepted_at, time_zone)],
        [
          'Срок готовности',
          order.promised_at && formatNumericDateTime(order.promised_at, time_zone),
        ],
      ])}
      ${vehicleFields}
    </div>
    ${renderFields([
      ['Причина обращения', order.complaint],
      ['Повреждения', damageTexts.join('\n')],
    ])}
    ${hasMarks && renderDamageDiagram(order.damage_marks)}`;
}

/** Builds the written contract, which also serves as the acceptance act. A draft is an estimate. */
export function buildWorkOrderDocument(data: OrderDocumentData): PdfDocument {
  const values = resolvePrintedValues(data);
  const { order, organisation } = values;
  const { name, subtitle, terms } = getDocumentTexts(values);
  const title = `${name} ${formatNumberAndDate(values, getIntakeTime(order))}`;

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    <p>${subtitle}</p>
    ${order.status === 'cancelled' && html`<p><b>Заказ отменён:</b> ${order.cancellation_reason}</p>`}
    ${renderClientAndVehicle(values)} ${order.status !== 'draft' && renderIntake(values)}
    ${renderLineTables(values)} ${hasLongWarranty(values) && renderWarranty(values)}
    <section class="unbroken">
      ${renderTotals(values)} ${renderPaymentTerms(values)}
      ${!hasLongWarranty(values) && renderWarranty(values)}
      <p>${terms}</p>
      ${renderPartySignatures(values, order.advisor)}
    </section>`;

  return { markup: renderPrintPage(title, body), fileName: buildFileName(name, values) };
}
