import { html, type Html } from '@domkrat/core/common/html';
import { ROLE_LABELS } from '@domkrat/core/employees/permissions';
import { employees, type EmployeeRow } from '@domkrat/server/modules/employees/tables';
import { organisations, type OrganisationRow } from '@domkrat/server/modules/organisations/tables';
import type { Emulator } from '../emulators/emulator';
import type { DevServer } from '../startDevServer';

const MAX_ORGANISATION_COUNT = 10;
const MAX_PUSH_COUNT = 20;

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
    <h3>Logins and their last codes</h3>
    <table>
      ${rows}
    </table>
    ${Object.values<Emulator>(server.emulators).map((emulator) => emulator.renderControlSection(organisation.id))}
  </section>`;
}

export async function renderControlPage(server: DevServer): Promise<Html> {
  const { database } = server.services;
  const organisationRows = await database
    .select()
    .from(organisations)
    .orderBy(organisations.created_at)
    .limit(MAX_ORGANISATION_COUNT);
  const employeeRows = await database.select().from(employees).orderBy(employees.phone);
  const pushMessages = server.pushGateway.messages.slice(-MAX_PUSH_COUNT).reverse();

  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Domkrat development controls</title>
    <style>
      body {
        font:
          15px/1.5 system-ui,
          sans-serif;
        max-width: 960px;
        margin: 24px auto;
        background: #f5f6f7;
      }
      section {
        background: white;
        border: 1px solid #dde3e6;
        border-radius: 16px;
        padding: 0 24px 24px;
        margin: 16px 0;
      }
      td,
      th {
        padding: 2px 16px 2px 0;
        text-align: left;
      }
    </style>
    <h1>Domkrat development controls</h1>
    ${organisationRows.map((organisation) =>
      renderOrganisation(
        server,
        organisation,
        employeeRows.filter((employee) => employee.org_id === organisation.id && employee.active),
      ),
    )}
    <section>
      <h2>Push messages</h2>
      ${pushMessages.map(({ payload }) => html`<div><code>${JSON.stringify(payload)}</code></div>`)}
    </section>`;
}
