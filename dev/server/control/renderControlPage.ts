import { html, type Html } from '@domkrat/core/common/html';
import { ROLE_LABELS } from '@domkrat/core/employees/permissions';
import { employees, type EmployeeRow } from '@domkrat/server/database/schema/employees';
import { organisations, type OrganisationRow } from '@domkrat/server/database/schema/organisations';
import { not } from 'drizzle-orm';
import { canRecreateDemo, DEMO_STATUS_MESSAGES, type DemoStatus } from '../demo/demoStatus';
import { getDemoStatus } from '../demo/prepareOrganisations';
import type { Emulator } from '../emulators/emulator';
import { renderControlForm } from '../emulators/renderControlForm';
import type { DevServer } from '../startDevServer';
import { CONTROL_PAGE_STYLES } from './controlPageStyles';

const MAX_ORGANISATION_COUNT = 10;
const MAX_PUSH_COUNT = 10;

function renderOrganisation(
  server: DevServer,
  organisation: OrganisationRow,
  staff: EmployeeRow[],
): Html {
  const rows = staff.map(
    ({ name, role, phone, email }) =>
      html`<tr>
        <td>${name}</td>
        <td>${ROLE_LABELS[role]}</td>
        ${[phone, email].map((login) => html`<td>${login} <b>${server.verificationCodes.get(login ?? '')}</b></td>`)}
      </tr>`,
  );

  return html`<section>
    <h2>${organisation.name}</h2>
    <p>org_id <code>${organisation.id}</code></p>
    <p>
      <a href="/organisations/${organisation.id}/delivery-note.xlsx">Sample delivery note</a> with
      the awaited parts, for «Склад», «Приход», «Из файла»
    </p>
    <p>
      <a href="/organisations/${organisation.id}/bank-statement.txt">Sample bank statement</a> that
      pays the unpaid invoices, for «Ещё», «Выписка банка»
    </p>
    <h3>Logins and their last codes</h3>
    <table>
      ${rows}
    </table>
    ${Object.values<Emulator>(server.emulators).map((emulator) => emulator.renderControlSection(organisation.id))}
  </section>`;
}

function renderDemoStatus(status: DemoStatus): Html {
  const button = html`<button onclick="this.textContent = 'Recreating…'">
    Recreate the demo shop
  </button>`;

  return html`<p>${DEMO_STATUS_MESSAGES[status]}</p>
    ${canRecreateDemo(status) && renderControlForm('/demo-shop', button)}`;
}

export async function renderControlPage(server: DevServer): Promise<Html> {
  const { database } = server.services;
  const organisationRows = await database
    .select()
    .from(organisations)
    .where(not(organisations.suspended))
    .orderBy(organisations.created_at)
    .limit(MAX_ORGANISATION_COUNT);
  const employeeRows = await database.select().from(employees).orderBy(employees.phone);
  const pushMessages = server.pushGateway.messages.slice(-MAX_PUSH_COUNT).reverse();

  return html`<!doctype html>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Domkrat development controls</title>
    ${CONTROL_PAGE_STYLES}
    <h1>Domkrat development controls</h1>
    <p>Server time: ${server.clock.now().toISOString()}. Reload the page to see new data.</p>
    ${renderDemoStatus(await getDemoStatus(server))}
    <main>
      ${organisationRows.map((organisation) =>
        renderOrganisation(
          server,
          organisation,
          employeeRows.filter((employee) => employee.org_id === organisation.id && employee.active),
        ),
      )}
    </main>
    <section>
      <h2>Push messages</h2>
      ${pushMessages.map(({ payload }) => html`<div><code>${JSON.stringify(payload)}</code></div>`)}
    </section>`;
}
