import { randomUUID } from 'node:crypto';
import {
  createClientOperation,
  updateClientOperation,
} from '@domkrat/app/modules/clients/services/clientOperations';
import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import { COMPANY_TAX_ID } from '../../support/companyFixtures';
import { pickClient } from '../records';
import { MANAGERS, ORDER_EDITORS, type Operations } from '../step';

export const clientOperations: Operations = {
  createClient: {
    roles: ORDER_EDITORS,
    worksOffline: true,
    run: ({ random, generateNumber, sendEdit }) =>
      sendEdit(createClientOperation, {
        id: randomUUID(),
        name: `Клиент ${generateNumber()}`,
        ...(random.drawBoolean(20) && { kind: 'company', tax_id: COMPANY_TAX_ID }),
      }),
  },

  changeClientTerms: {
    roles: ['director'],
    run: (step) =>
      step.sendEdit(updateClientOperation, {
        id: pickClient(step).id,
        changed_fields: step.random.pickElement([
          { service_discount_pct: 10, goods_discount_pct: 3.5 },
          { payment_term_days: 2 },
          { payment_term_days: null },
        ]),
      }),
  },

  /** A person can be merged with a company. Offline phones still know the source client. */
  mergeClients: {
    roles: MANAGERS,
    async run(step) {
      const source = pickClient(step, ({ name }) => name.startsWith('Клиент'));
      const target = pickClient(step, ({ id }) => id !== source.id);
      const body = { source_client_id: source.id };
      await step.sendWrite(clientEndpoints.mergeClients, { params: target, body });

      for (const entry of step.model.entries) {
        if (entry.ownerId === source.id) entry.ownerId = target.id;
      }
    },
  },
};
