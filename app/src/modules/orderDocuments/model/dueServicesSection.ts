import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { html, type Html } from '@domkrat/core/common/html';
import { formatMileage } from '../../clients/model/clientLabels';
import type { PrintedValues } from './orderDocumentData';

export function renderDueServices({ dueServices }: PrintedValues): Html | false {
  const rows = dueServices.map(({ name, due_date, due_mileage }) => {
    const mileageText =
      due_mileage === null ? '' : ` или при пробеге ${formatMileage(due_mileage)}`;
    return html`<p>${name}: <b>до ${formatNumericDate(due_date)}${mileageText}</b></p>`;
  });

  return (
    rows.length > 0 &&
    html`<section class="unbroken">
      <h2>Следующее обслуживание</h2>
      ${rows}
    </section>`
  );
}
