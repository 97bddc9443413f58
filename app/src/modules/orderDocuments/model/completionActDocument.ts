import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { html } from '@domkrat/core/common/html';
import { getIntakeTime } from '@domkrat/core/orders/acceptance';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderDueServices } from './dueServicesSection';
import { renderLineTables } from './lineTables';
import { resolvePrintedValues, type OrderDocumentData } from './orderDocumentData';
import {
  buildFileName,
  formatNumberAndDate,
  hasLongWarranty,
  renderClientAndVehicle,
  renderPartySignatures,
  renderWarranty,
} from './partySections';
import { renderPaymentTerms, renderTotals } from './totalsSection';

const VEHICLE_TEXTS = {
  heading: 'Выдача автомобиля',
  acceptanceText:
    'Заказчик проверил комплектность и состояние автомобиля, объём и качество работ и принял автомобиль.',
};

const TEXTS_WITHOUT_VEHICLE = {
  heading: 'Выдача заказа',
  acceptanceText: 'Заказчик проверил объём и качество работ и принял их результат.',
};

/** The act is dated at the handover, or at the time of printing while the order is not closed. */
export function buildCompletionActDocument(data: OrderDocumentData): PdfDocument {
  const values = resolvePrintedValues(data);
  const { order, organisation, vehicle } = values;
  const { heading, acceptanceText } = vehicle ? VEHICLE_TEXTS : TEXTS_WITHOUT_VEHICLE;
  const title = `Акт выполненных работ ${formatNumberAndDate(values, order.closed_at ?? data.printedAt)}`;
  const handoverTime =
    order.closed_at && formatNumericDateTime(order.closed_at, organisation.time_zone);

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    <p>К заказ-наряду ${formatNumberAndDate(values, getIntakeTime(order))}</p>
    ${renderClientAndVehicle(values)} ${renderLineTables(values)}
    ${hasLongWarranty(values) && renderWarranty(values)}
    <section class="unbroken">
      ${renderTotals(values)} ${order.amount_due > 0 && renderPaymentTerms(values)}
      ${!hasLongWarranty(values) && renderWarranty(values)}
      <h2>${heading}</h2>
      <p>
        Работы выполнены полностью. ${acceptanceText} Претензий, кроме указанных ниже, не имеет.
      </p>
      ${renderFields([
        ['Выдан', handoverTime],
        ['Замечания', null],
        ['Неисправности, угрожающие безопасности', null],
      ])}
      ${renderPartySignatures(values, order.signer)}
    </section>
    ${renderDueServices(values)}`;

  return { markup: renderPrintPage(title, body), fileName: buildFileName('Акт', values) };
}
