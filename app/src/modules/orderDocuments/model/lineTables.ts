import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { formatFixedAmount, formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import { formatMarkingCode } from '@domkrat/core/marking/markingCode';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { compact, partition, sumBy } from 'es-toolkit';
import type { PrintedValues } from './orderDocumentData';

interface TableColumn {
  heading: string;
  className: string;
  renderCell: (line: OrderLine) => HtmlValue;
}

function formatDiscount({ discount_pct, discount_amount }: OrderLine): string {
  return compact([
    discount_pct > 0 && `${formatNumber(discount_pct)}%`,
    discount_amount > 0 && `${formatFixedAmount(discount_amount)} ₽`,
  ]).join(' + ');
}

const NAME_COLUMN: TableColumn = {
  heading: 'Наименование',
  className: '',
  renderCell: (line) => [
    line.name,
    line.marking_codes.map(
      (code) => html`<br /><small>Код маркировки ${formatMarkingCode(code)}</small>`,
    ),
  ],
};
const PART_COLUMN: TableColumn = {
  heading: 'Артикул, изготовитель',
  className: 'detail',
  renderCell: (line) => compact([line.sku, line.manufacturer]).join(', '),
};
const QTY_COLUMN: TableColumn = {
  heading: 'Кол-во',
  className: 'number quantity',
  renderCell: (line) => formatQuantity(line.qty, line.unit),
};
const PRICE_COLUMN: TableColumn = {
  heading: 'Цена, ₽',
  className: 'number amount',
  renderCell: (line) => formatFixedAmount(line.price),
};
const DISCOUNT_COLUMN: TableColumn = {
  heading: 'Скидка',
  className: 'number narrow',
  renderCell: (line) => formatDiscount(line) || '—',
};
const TOTAL_COLUMN: TableColumn = {
  heading: 'Сумма, ₽',
  className: 'number amount',
  renderCell: (line) => formatFixedAmount(line.total),
};
/** Filled in by hand. */
const CONFORMITY_COLUMN: TableColumn = {
  heading: 'Сведения о подтверждении соответствия',
  className: 'narrow',
  renderCell: () => null,
};

function renderTable(title: string, lines: OrderLine[], columns: TableColumn[]): Html | null {
  if (lines.length === 0) {
    return null;
  }

  const headings = columns.map(
    ({ heading, className }) => html`<th class="${className}">${heading}</th>`,
  );
  const rows = lines.map(
    (line, index) =>
      html`<tr>
        <td class="number index">${index + 1}</td>
        ${columns.map((column) => html`<td class="${column.className}">${column.renderCell(line)}</td>`)}
      </tr>`,
  );
  const subtotalRow = html`<tr class="total">
    <td class="number" colspan="${columns.length}">Всего</td>
    <td class="number">${formatFixedAmount(sumBy(lines, (line) => line.total))}</td>
  </tr>`;

  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th class="number index">№</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows} ${columns.includes(TOTAL_COLUMN) && subtotalRow}
      </tbody>
    </table>`;
}

/** Renders the services, the shop's goods and the client's own parts, omitting an empty table. */
export function renderLineTables({ order }: PrintedValues): HtmlValue {
  const [serviceLines, goodsLines] = partition(order.lines, (line) => line.kind === 'service');
  const [clientPartLines, shopPartLines] = partition(goodsLines, (line) => line.is_client_part);

  const hasDiscount = order.lines.some((line) => formatDiscount(line) !== '');
  const pricingColumns = compact([
    QTY_COLUMN,
    PRICE_COLUMN,
    hasDiscount && DISCOUNT_COLUMN,
    TOTAL_COLUMN,
  ]);
  const mechanicColumn: TableColumn = {
    heading: 'Механик',
    className: 'detail',
    renderCell: (line) => order.mechanic_names[line.id],
  };

  return [
    renderTable('Работы', serviceLines, [NAME_COLUMN, mechanicColumn, ...pricingColumns]),
    renderTable('Запчасти и материалы исполнителя', shopPartLines, [
      NAME_COLUMN,
      PART_COLUMN,
      ...pricingColumns,
    ]),
    renderTable('Запчасти и материалы заказчика', clientPartLines, [
      NAME_COLUMN,
      QTY_COLUMN,
      CONFORMITY_COLUMN,
    ]),
  ];
}
