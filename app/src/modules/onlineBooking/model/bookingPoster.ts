import { html } from '@domkrat/core/common/html';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import {
  renderLetterhead,
  renderPrintPage,
  type PdfDocument,
} from '../../documents/model/printLayout';
import { renderQrCode } from '../../documents/model/renderQrCode';

const TITLE = 'Онлайн-запись';

export function buildBookingPoster(organisation: Organisation, url: string): PdfDocument {
  const body = html`${renderLetterhead(organisation)}
    <section class="poster">
      <h1>Запишитесь онлайн</h1>
      <p>Наведите камеру телефона на код,<br />выберите работы и удобное время</p>
      ${renderQrCode(url)}
      <small>${url}</small>
    </section>`;

  return { markup: renderPrintPage(TITLE, body), fileName: `${TITLE}.pdf` };
}
