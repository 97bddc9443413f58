import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { multiplyAmount } from '@domkrat/core/common/money';
import { formatFixedAmount, formatQuantity } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import type { Supplier, SupplierOrder, SupplyLine } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { compact } from 'es-toolkit';
import type { Table } from '../../../sync/tables';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  type PdfDocument,
} from '../../documents/model/printLayout';

interface DocumentData {
  organisation: Organisation;
  supplier: Supplier;
  order: SupplierOrder;
  items: Table<'items'>;
}

function renderLine({ qty, price }: SupplyLine, item: Item | undefined, index: number): Html {
  return html`<tr>
    <td class="number index">${index + 1}</td>
    <td>${item?.name}</td>
    <td class="detail">${compact([item?.sku, item?.manufacturer]).join(', ')}</td>
    <td class="number quantity">${formatQuantity(qty, item?.unit ?? 'piece')}</td>
    <td class="number amount">${formatFixedAmount(price)}</td>
    <td class="number amount">${formatFixedAmount(multiplyAmount(price, qty))}</td>
  </tr>`;
}

export function buildSupplierOrderDocument({
  organisation,
  supplier,
  order,
  items,
}: DocumentData): PdfDocument {
  const date = formatFullDate(getLocalDate(order.created_at, organisation.time_zone));
  const title = `Заказ поставщику № ${order.number} от ${date}`;
  const { name, tax_id, phone } = supplier;
  const supplierDetails = compact([name, tax_id && `ИНН ${tax_id}`, phone && formatPhone(phone)]);

  const body = html`${renderLetterhead(organisation)}
    <h1>${title}</h1>
    ${renderFields([['Поставщик', supplierDetails.join(', ')]])}
    ${order.comment && renderFields([['Комментарий', order.comment]])}
    <h2>Товары</h2>
    <table>
      <thead>
        <tr>
          <th class="number">№</th>
          <th>Наименование</th>
          <th>Артикул, изготовитель</th>
          <th class="number">Кол-во</th>
          <th class="number">Цена, ₽</th>
          <th class="number">Сумма, ₽</th>
        </tr>
      </thead>
      <tbody>
        ${order.lines.map((line, index) => renderLine(line, items.get(line.item_id), index))}
        <tr class="total">
          <td class="number" colspan="5">Итого</td>
          <td class="number">${formatFixedAmount(calculateSupplyTotal(order.lines))}</td>
        </tr>
      </tbody>
    </table>`;
  return { markup: renderPrintPage(title, body), fileName: `Заказ поставщику ${order.number}.pdf` };
}
