import { html, type Html } from '@domkrat/core/common/html';
import { NotFoundError } from '@domkrat/server/errors';
import { parseValue } from '@domkrat/server/http/requestInput';
import { issueCrmToken } from '@domkrat/server/modules/telephony/crmToken';
import type { Clock } from '@domkrat/server/services';
import { Router } from 'express';
import { z } from 'zod';
import type { Emulator } from '../emulator';
import { renderControlForm } from '../renderControlForm';
import { CALL_OUTCOMES, EmulatedPbx } from './EmulatedPbx';

const callBodySchema = z.object({ phone: z.string() });
const outcomeBodySchema = z.object({ outcome: z.enum(CALL_OUTCOMES) });

export interface PbxEmulator extends Emulator {
  getPbx(orgId: string): EmulatedPbx;
}

function createControlRouter(getPbx: (orgId: string) => EmulatedPbx): Router {
  const router = Router();

  router.post('/pbx/:org_id/calls', async (request, response) => {
    const { phone } = parseValue(callBodySchema, request.body, 'body');
    const { callid } = await getPbx(request.params.org_id).startCall(phone);
    response.json({ callid });
  });

  router.post('/pbx/:org_id/calls/:callid/finish', async ({ params, body }, response) => {
    const { outcome } = parseValue(outcomeBodySchema, body, 'body');
    const pbx = getPbx(params.org_id);
    const call = pbx.ringingCalls.get(params.callid);
    if (!call) {
      throw new NotFoundError('Ringing call', params.callid);
    }

    await pbx.finishCall(call, outcome);
    response.json({});
  });

  return router;
}

function renderPbxSection(orgId: string, pbx: EmulatedPbx): Html {
  const outcomeButtons = CALL_OUTCOMES.map(
    (outcome) => html`<button name="outcome" value="${outcome}">${outcome}</button>`,
  );
  const callForms = [...pbx.ringingCalls.values()].map(({ callid, phone }) =>
    renderControlForm(
      `/pbx/${orgId}/calls/${callid}/finish`,
      html`${phone} is ringing ${outcomeButtons}`,
    ),
  );

  return html`<h3>Telephony</h3>
    ${renderControlForm(`/pbx/${orgId}/calls`, html`<input name="phone" placeholder="+7 900 123-45-67" /> <button>Call the shop</button>`)}
    ${callForms}`;
}

export function createPbxEmulator(clock: Clock): PbxEmulator {
  const pbxByOrgId = new Map<string, EmulatedPbx>();

  function getPbx(orgId: string): EmulatedPbx {
    const pbx = pbxByOrgId.get(orgId);
    if (!pbx) {
      throw new NotFoundError('PBX of organisation', orgId);
    }
    return pbx;
  }

  return {
    getPbx,
    controlRouter: createControlRouter(getPbx),

    async connectOrganisation(services, orgId) {
      pbxByOrgId.set(orgId, new EmulatedPbx(clock, await issueCrmToken(services, orgId)));
      return {};
    },

    renderControlSection(orgId) {
      const pbx = pbxByOrgId.get(orgId);
      return pbx ? renderPbxSection(orgId, pbx) : html``;
    },

    stop: () => Promise.resolve(),
  };
}
