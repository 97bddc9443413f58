import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { formatFullDate, formatNumericDate } from '@domkrat/core/common/dateFormat';
import { html } from '@domkrat/core/common/html';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { range } from 'es-toolkit';
import { formatVehicleName } from '../../clients/model/clientLabels';
import {
  renderFields,
  renderLetterhead,
  renderPrintPage,
  renderSignature,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderQrCode } from '../../documents/model/renderQrCode';
import { renderClient } from '../../orderDocuments/model/partySections';
import {
  formatSetName,
  formatSetNumber,
  formatTreadDepths,
  formatTyreCount,
} from '../../tyreSets/model/tyreSetLabels';
import { buildLabelLink } from './labelLinks';

export interface StorageDocumentData {
  tyreSet: TyreSet;
  organisation: Organisation;
  client: Client;
  vehicle: Vehicle | undefined;
  acceptedBy: Employee | undefined;
}

// iOS prints no CSS background, so a label has only borders, text and SVG.
const STORAGE_STYLES = html`<style>
  .label {
    display: inline-flex;
    width: 48%;
    min-height: 62mm;
    margin: 0 1% 4mm 0;
    padding: 4mm;
    gap: 4mm;
    border: 0.75pt dashed;
    vertical-align: top;
    break-inside: avoid;
  }
  .label h1 {
    margin: 0 0 3pt;
    font-size: 22pt;
    line-height: 1.1;
  }
  .code {
    flex: none;
    width: 30mm;
    text-align: center;
  }
  .code svg {
    margin-bottom: 3mm;
  }
  .columns > .code {
    flex: none;
    margin-top: 12pt;
  }
</style>`;

function describeVehicle(vehicle: Vehicle | undefined): string | undefined {
  return vehicle && joinDetails([formatVehicleName(vehicle), vehicle.plate]);
}

export function buildStorageReceipt({
  tyreSet,
  organisation,
  client,
  vehicle,
  acceptedBy,
}: StorageDocumentData): PdfDocument {
  const formatDay = (instant: string): string =>
    `${formatFullDate(getLocalDate(instant, organisation.time_zone))} г.`;
  const title = `Сохранная квитанция ${formatSetNumber(tyreSet)} от ${formatDay(tyreSet.accepted_at)}`;
  const clientSignerName = client.kind === 'company' ? '' : client.name;

  const body = html`${STORAGE_STYLES} ${renderLetterhead(organisation)}
    <h1>${title}</h1>
    <div class="columns">
      <div>
        ${renderClient(client)}
        <h2>Принято на хранение</h2>
        ${renderFields([
          ['Шины', html`<b>${formatSetName(tyreSet)}</b>`],
          ['Марка, модель', tyreSet.brand],
          ['Количество', formatTyreCount(tyreSet)],
          ['Остаток протектора', formatTreadDepths(tyreSet.tread_depths)],
          ['Повреждения', tyreSet.notes],
          ['Автомобиль', describeVehicle(vehicle)],
          ['Срок хранения', html`<b>по ${formatFullDate(tyreSet.end_date)} г.</b>`],
        ])}
      </div>
      <div class="code">
        ${renderQrCode(buildLabelLink(tyreSet.id))}<small>Покажите при получении</small>
      </div>
    </div>
    <h2>Условия</h2>
    <p>
      Исполнитель хранит комплект и возвращает его по первому требованию заказчика в том же
      состоянии с учётом естественного старения. Плата за хранение указана в заказ-наряде. По
      окончании срока заказчик забирает комплект или продлевает хранение.
    </p>
    <div class="columns">
      ${renderSignature('Принял', acceptedBy?.name ?? '')}
      ${renderSignature('Сдал', clientSignerName)}
    </div>
    <section class="unbroken">
      <h2>Выдача</h2>
      ${renderFields([
        [
          'Выдан',
          tyreSet.status === 'released' && tyreSet.closed_at && formatDay(tyreSet.closed_at),
        ],
        ['Замечания', null],
      ])}
      <div class="columns">${renderSignature('Выдал', '')} ${renderSignature('Получил', '')}</div>
    </section>`;

  return {
    markup: renderPrintPage(title, body),
    fileName: `Квитанция на шины ${tyreSet.number ?? 'без номера'}.pdf`,
  };
}

/** One label for each tyre, to cut from an A4 sheet. */
export function buildTyreLabels({
  tyreSet,
  organisation,
  client,
  vehicle,
}: StorageDocumentData): PdfDocument {
  const qrCode = renderQrCode(buildLabelLink(tyreSet.id));
  const labels = range(tyreSet.tyre_count).map(
    (index) =>
      html`<section class="label">
        <div class="code">
          ${qrCode}
          <p><b>${index + 1} из ${tyreSet.tyre_count}</b></p>
          <p>${formatTreadDepths(tyreSet.tread_depths.slice(index, index + 1))}</p>
        </div>
        <div>
          <h1>${formatSetNumber(tyreSet)}</h1>
          <h2>Место: ${tyreSet.location}</h2>
          <p><b>${describeVehicle(vehicle)}</b></p>
          <p>${client.name}</p>
          <p>${formatSetName(tyreSet)}<br />${tyreSet.brand}</p>
          <p>До ${formatNumericDate(tyreSet.end_date)}</p>
          <small>${organisation.name}</small>
        </div>
      </section>`,
  );
  const title = `Этикетки на шины ${tyreSet.number ?? 'без номера'}`;

  return {
    markup: renderPrintPage(title, html`${STORAGE_STYLES} ${labels}`),
    fileName: `${title}.pdf`,
  };
}
