import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import {
  CHECK_STATUS_LABELS,
  countStatuses,
  formatMeasurement,
  formatProgress,
  groupBySection,
  listFindings,
} from '@domkrat/core/inspections/report';
import type { Inspection, InspectionCheck } from '@domkrat/core/inspections/schemas';
import { formatOfferTotal } from '@domkrat/core/recommendations/alternatives';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { compact, difference } from 'es-toolkit';
import { getEnumEntry } from '../../../common/getEnumEntry';
import {
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import {
  resolvePrintedValues,
  type OrderDocumentData,
} from '../../orderDocuments/model/orderDocumentData';
import {
  buildFileName,
  formatNumberAndDate,
  renderClientAndVehicle,
} from '../../orderDocuments/model/partySections';

export interface InspectionDocumentData extends OrderDocumentData {
  inspection: Inspection;
  recommendations: ReadonlyMap<string, Recommendation>;
  /** Data URIs by photo id. A photo without one is left out. */
  photoUris: ReadonlyMap<string, string>;
}

const ANSWER_LABELS = { approved: 'согласовано', declined: 'заказчик отказался' };

// iOS prints no backgrounds, so a status is a word in a text colour.
const REPORT_STYLES = html`<style>
  .critical {
    color: firebrick;
    font-weight: 700;
  }
  .warning {
    color: sienna;
    font-weight: 700;
  }
  .passed {
    color: darkgreen;
  }
  .unchecked {
    color: dimgray;
    font-style: italic;
  }
  .check-name {
    width: 150pt;
  }
  .check-status {
    width: 76pt;
  }
  .check-section {
    break-after: avoid;
  }
  td img {
    height: 96pt;
    max-width: 100%;
    margin: 2pt 4pt 0 0;
    object-fit: contain;
  }
</style>`;

function renderRecommendation({ offer, status }: Recommendation): Html {
  const answer = getEnumEntry(ANSWER_LABELS, status, null);
  return html`<p>
    <b>Рекомендуем:</b> ${joinDetails([offer.name, formatOfferTotal(offer), answer])}
  </p>`;
}

function renderCheck(data: InspectionDocumentData, check: InspectionCheck): Html {
  const recommendation = data.recommendations.get(deriveRecommendationId(check.id));
  const photoUris = compact(check.photos.map((id) => data.photoUris.get(id)));

  return html`<tr>
    <td class="check-name">${check.name}</td>
    <td class="check-status ${check.status}">
      ${getEnumEntry(CHECK_STATUS_LABELS, check.status, '—')}
    </td>
    <td>
      <div class="multiline">${joinDetails([formatMeasurement(check), check.comment])}</div>
      ${recommendation && renderRecommendation(recommendation)}
      ${photoUris.map((uri) => html`<img src="${uri}" alt="" />`)}
    </td>
  </tr>`;
}

function renderTable(title: string, rows: Html[]): HtmlValue {
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      <table>
        <thead>
          <tr>
            <th>Пункт</th>
            <th>Состояние</th>
            <th>Замер и примечания</th>
          </tr>
        </thead>
        ${rows}
      </table>`
  );
}

export function buildInspectionDocument(data: InspectionDocumentData): PdfDocument {
  const values = resolvePrintedValues(data);
  const { name, checks, created_at, created_by } = data.inspection;
  const title = `${name} ${formatNumberAndDate(values, created_at)}`;

  const findings = listFindings(checks);
  const findingRows = findings.map((check) => renderCheck(data, check));
  const otherRows = groupBySection(difference(checks, findings)).flatMap((section) => [
    html`<tr class="check-section">
      <th colspan="3">${section.name}</th>
    </tr>`,
    ...section.checks.map((check) => renderCheck(data, check)),
  ]);

  const body = html`${REPORT_STYLES} ${renderLetterhead(values.organisation)}
    <h1>${title}</h1>
    <p>
      Всего ${formatProgress(checks)}.
      ${joinDetails(countStatuses(checks).map(({ label }) => label))}
    </p>
    ${renderClientAndVehicle({ ...values, client: null })} ${renderTable('Замечания', findingRows)}
    ${renderTable(findings.length > 0 ? 'Остальные пункты' : 'Пункты осмотра', otherRows)}
    <div class="columns unbroken">
      ${renderSignature('Осмотр провёл', data.employees.get(created_by)?.name ?? '')}
      ${renderSignature('С результатами ознакомлен', values.client?.name ?? '')}
    </div>`;

  return { markup: renderPrintPage(title, body), fileName: buildFileName(name, values) };
}
