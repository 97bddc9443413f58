import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { html } from '@domkrat/core/common/html';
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

/** The act is dated at the handover, or at the time of printing while the order is not closed. */
export function buildCompletionActDocument(data: OrderDocumentData): PdfDocument {
  const { order, organisation, printedBy, printedAt } = data;
  const title = `Акт выполненных работ ${formatNumberAndDate(data, order.closed_at ?? printedAt)}`;
  const handoverTime =
    order.closed_at && formatNumericDateTime(order.closed_at, organisation.time_zone);

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    <p>К заказ-наряду ${formatNumberAndDate(data, order.created_at)}</p>
    ${renderClientAndVehicle(data)} ${renderLineTables(data)}
    <section class="unbroken">
      ${renderTotals(data)} ${order.amount_due > 0 && renderPaymentTerms(order)}
      ${renderWarranty(data)}
      <h2>Выдача автомобиля</h2>
      <p>
        Работы выполнены полностью. Заказчик проверил комплектность и состояние автомобиля, объём и
        качество работ и принял автомобиль. Претензий, кроме указанных ниже, не имеет.
      </p>
      ${renderFields([
        ['Выдан', handoverTime],
        ['Замечания', null],
        ['Неисправности, угрожающие безопасности', null],
      ])}
      ${renderPartySignatures(data, printedBy)}
    </section>`;

  return { markup: renderPrintPage(title, body), fileName: buildFileName('Акт', data) };
}
