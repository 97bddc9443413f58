import { html, type Html } from '@domkrat/core/common/html';
import { parseValue } from '@domkrat/server/http/requestInput';
import { Router } from 'express';
import { z } from 'zod';
import { MODE_DESCRIPTIONS, REGISTER_MODES, type EmulatedRegister } from './EmulatedRegister';

const MAX_DOCUMENT_COUNT = 15;

const modeBodySchema = z.object({ mode: z.enum(REGISTER_MODES) });

export function createControlRouter(getRegister: (orgId: string) => EmulatedRegister): Router {
  const router = Router();

  router.put('/fiscal-registers/:org_id/mode', (request, response) => {
    const { mode } = parseValue(modeBodySchema, request.body, 'body');
    getRegister(request.params.org_id).setMode(mode);
    response.json({ mode });
  });

  router.get('/fiscal-registers/:org_id/documents', (request, response) => {
    response.json(getRegister(request.params.org_id).listDocuments());
  });

  return router;
}

export function renderRegisterSection(orgId: string, register: EmulatedRegister): Html {
  const documents = register.listDocuments();

  const options = REGISTER_MODES.map(
    (mode) =>
      html`<option value="${mode}" ${mode === register.mode && 'selected'}>
        ${mode}: ${MODE_DESCRIPTIONS[mode]}
      </option>`,
  );
  const entries = documents
    .slice(-MAX_DOCUMENT_COUNT)
    .reverse()
    .map(
      (task) =>
        html`<details>
          <summary>${task.type} ${JSON.stringify(task.total ?? task.cashSum)}</summary>
          <pre>${JSON.stringify(task, null, 2)}</pre>
        </details>`,
    );
  const changeHandler = `fetch('/fiscal-registers/${orgId}/mode', {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode: this.value }),
  })`;

  return html`<h3>Fiscal register</h3>
    <label
      >Mode
      <select onchange="${changeHandler}">
        ${options}
      </select></label
    >
    <p>Documents: ${documents.length}, newest first</p>
    ${entries}`;
}
