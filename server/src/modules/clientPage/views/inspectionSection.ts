import { formatDateTime } from '@domkrat/core/common/dateFormat';
import { html, type Html, type HtmlValue } from '@domkrat/core/common/html';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { isFinding } from '@domkrat/core/inspections/checks';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import {
  CHECK_STATUS_LABELS,
  countStatuses,
  describeFinding,
  formatMeasurement,
  formatProgress,
  listFindings,
} from '@domkrat/core/inspections/report';
import type { CheckStatus, Inspection, InspectionCheck } from '@domkrat/core/inspections/schemas';
import { union } from 'es-toolkit';
import { getToday } from '../../../context';
import type { PageData, PageRecommendation } from '../pageData';
import { renderPhotos, renderRecommendation } from './recommendationSection';

function renderFinding(page: PageData, check: InspectionCheck): Html {
  const measurement = formatMeasurement(check);
  const heading = html`<div class="row">
      <div>
        <h3>${check.name}</h3>
        <p class="detail">${joinDetails([check.section_name, measurement])}</p>
      </div>
      <p class="badge ${check.status}">${CHECK_STATUS_LABELS[check.status]}</p>
    </div>
    ${check.comment && html`<p class="multiline">${check.comment}</p>`}`;

  const recommendationId = deriveRecommendationId(check.id);
  const recommendation = page.recommendations.find(({ id }) => id === recommendationId);
  if (!recommendation) {
    return html`<article class="card stack">
      ${heading} ${renderPhotos(page, check.photos, check.name)}
    </article>`;
  }

  const photos = union(check.photos, recommendation.photos);
  const comment = recommendation.comment === describeFinding(check) ? '' : recommendation.comment;
  return renderRecommendation(page, { ...recommendation, photos, comment }, heading);
}

function renderCheckList(
  page: PageData,
  checks: InspectionCheck[],
  status: CheckStatus,
): HtmlValue {
  const rows = checks
    .filter((check) => check.status === status)
    .map(
      (check) =>
        html`<li>
          <p class="row">${check.name} <span class="amount">${formatMeasurement(check)}</span></p>
          ${check.comment && html`<p class="detail multiline">${check.comment}</p>`}
          ${renderPhotos(page, check.photos, check.name)}
        </li>`,
    );

  return (
    rows.length > 0 &&
    html`<details>
      <summary>${CHECK_STATUS_LABELS[status]}: ${rows.length}</summary>
      <ul class="lines">
        ${rows}
      </ul>
    </details>`
  );
}

function renderSummary(page: PageData, { name, created_at, checks }: Inspection): Html {
  const time = formatDateTime(
    created_at,
    page.context.organisation.time_zone,
    getToday(page.context),
  );
  const counts = countStatuses(checks);
  // The policy forbids inline styles, so the bar has one segment for each check.
  const segments = counts.flatMap(({ status, checkCount }) =>
    Array.from({ length: checkCount }, () => html`<i class="${status}"></i>`),
  );
  const badges = counts
    .filter(isFinding)
    .map(({ status, label }) => html`<p class="badge ${status}">${label}</p>`);

  return html`<article class="card stack">
    <div>
      <h3>${name}</h3>
      <p class="detail">${joinDetails([time, formatProgress(checks)])}</p>
    </div>
    <div class="status-bar" aria-hidden="true">${segments}</div>
    ${badges.length > 0 && html`<div class="actions">${badges}</div>`}
    <div>
      ${renderCheckList(page, checks, 'passed')} ${renderCheckList(page, checks, 'unchecked')}
    </div>
  </article>`;
}

function listPageFindings({ inspections }: PageData): InspectionCheck[] {
  return listFindings(inspections.flatMap((inspection) => inspection.checks));
}

/** Returns the recommendations that the report does not show with a finding. */
export function listOtherRecommendations(page: PageData): PageRecommendation[] {
  const shownIds = listPageFindings(page).map((check) => deriveRecommendationId(check.id));
  return page.recommendations.filter(({ id }) => !shownIds.includes(id));
}

export function renderInspectionSection(page: PageData): HtmlValue {
  if (page.inspections.length === 0) {
    return null;
  }

  return html`<section class="stack">
    <h2>Результаты осмотра</h2>
    ${page.inspections.map((inspection) => renderSummary(page, inspection))}
    ${listPageFindings(page).map((check) => renderFinding(page, check))}
  </section>`;
}
