import { html, type Html } from '@domkrat/core/common/html';
import { compact } from 'es-toolkit';
import type { OrganisationRow } from '../../../database/schema/organisations';
import { renderDocument } from '../views/document';
import { renderFooter } from '../views/orderPage';
import { renderShopRow } from '../views/pageHeader';

const TITLE = 'Согласие на обработку персональных данных';

/** Article 9 of law 152-FZ requires a document of its own, apart from any advertising consent. */
export function renderConsentPage(organisation: OrganisationRow): Html {
  const { name, legal_name, tax_id, address } = organisation;
  const operator = compact([legal_name || name, tax_id && `ИНН ${tax_id}`, address]).join(', ');

  return renderDocument(
    TITLE,
    html`${renderShopRow(organisation)}
      <h1>${TITLE}</h1>`,
    html`<section class="card stack">
        <p>
          Отмечая согласие в форме записи, я разрешаю оператору (${operator}) обрабатывать мои имя,
          номер телефона, сведения об автомобиле и сетевой адрес.
        </p>
        <p>
          Цель обработки: записать меня на обслуживание, связаться со мной по поводу записи по
          телефону или в мессенджере и защитить форму от злоупотреблений.
        </p>
        <p>
          Оператор может собирать, записывать, хранить, уточнять, использовать и удалять эти данные,
          а для отправки сообщений о записи передавать имя и телефон мессенджеру.
        </p>
        <p>
          Согласие действует до достижения цели или до отзыва. Чтобы отозвать его, достаточно
          обратиться к оператору. Оно не является согласием на получение рекламы.
        </p>
      </section>
      ${renderFooter(organisation)}`,
  );
}
