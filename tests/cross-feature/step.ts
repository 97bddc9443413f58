import { randomUUID } from 'node:crypto';
import { buildRequest } from '@domkrat/core/api/buildRequest';
import type { ResponseCode } from '@domkrat/core/api/codes';
import type { Role } from '@domkrat/core/employees/permissions';
import type { Shop } from './shop';

const LOST_RESPONSE_PERCENT = 15;

export interface Operation {
  /** The roles whose default permissions allow the operation. */
  roles: Role[];
  /** How often it is drawn, 1 by default. An operation of weight 0 runs only once. */
  weight?: number;
  /** True when `run` writes only with `sendEdit`. */
  worksOffline?: boolean;
  /** Any other refusal fails the test. */
  expectedCodes?: ResponseCode[];
  run(step: Step): Promise<unknown>;
}

export type Operations = Record<string, Operation>;

export const MANAGERS: Role[] = ['admin', 'director'];
export const ORDER_EDITORS: Role[] = ['admin', 'mechanic'];
export const TILL_OPERATORS: Role[] = ['admin', 'cashier', 'director', 'mechanic'];

/** The employee sees current data and sends each request at once. */
export function createOnlineStep(shop: Shop, role: Role, onAccepted: (request) => void) {
  const { api } = shop.actors[role];

  async function sendRequest(request) {
    const idempotencyKey = randomUUID();
    const { data, revision } = await api.sendWrite(request, idempotencyKey);
    onAccepted(request);

    if (shop.random.drawBoolean(LOST_RESPONSE_PERCENT)) {
      shop.history.unansweredWrites.push({ api, request, idempotencyKey, revision });
    }
    return data;
  }

  return {
    ...shop,
    role,
    tables: shop.getTables(),
    sendWrite: (endpoint, input) => sendRequest(buildRequest(endpoint, input)),
    sendEdit: (definition, payload) => sendRequest(definition.buildRequest(payload)),
  };
}

export type Step = ReturnType<typeof createOnlineStep>;

/** The employee sees their phone's outdated cache, and each edit waits in its outbox. */
export function createOfflineStep(shop: Shop, role: Role): Step {
  const { phone } = shop.actors[role];
  // The phone's own clock runs in real time, and it dates no edit before this instant.
  phone.store.setState({ lastServerTime: shop.clock.now });

  return {
    ...shop,
    role,
    tables: phone.getState().tables,
    sendWrite: ({ path }) => Promise.reject(new Error(`${path} needs a connection`)),
    sendEdit: phone.enqueueOperation,
  };
}
