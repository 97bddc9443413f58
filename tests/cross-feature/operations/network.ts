import type { Role } from '@domkrat/core/employees/permissions';
import { pull } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { NoCandidateError } from '../random';
import type { Operations } from '../step';

export const OFFLINE_ROLES: Role[] = ['admin', 'mechanic', 'cashier'];

/** A colleague has changed the order since the phone last synced. */
const LATE_EDIT_CODES = [
  'order_closed',
  'order_cancelled',
  'order_total_changed',
  'order_client_locked',
  'order_invoiced',
  'part_already_priced',
];

/** Sends the outbox, discards the refused edits, and takes the phone offline again. */
export async function reconnectPhone(phone) {
  await phone.setNetworkMode('online');
  await vi.waitUntil(() => phone.getState().operations.every(({ rejection }) => rejection), 60_000);
  phone.network.mode = 'offline';

  for (const { id, request, rejection } of phone.getState().operations) {
    expect(LATE_EDIT_CODES, JSON.stringify({ request, rejection })).toContain(rejection.code);
    await phone.discardOperation(id);
  }
}

export const networkOperations: Operations = {
  reconnectPhone: {
    roles: OFFLINE_ROLES,
    weight: 12,
    run: ({ actors, role }) => reconnectPhone(actors[role].phone),
  },

  /** The server executes the first edit of the outbox, and the phone will send it again. */
  loseOutboxResponse: {
    roles: OFFLINE_ROLES,
    weight: 4,
    async run({ actors, role }) {
      const { phone } = actors[role];
      if (phone.getState().operations.length === 0) throw new NoCandidateError();

      await phone.setNetworkMode('response_lost');
      await phone.setNetworkMode('offline');
    },
  },

  /** Repeats an earlier request with its idempotency key, after other writes have changed the data. */
  resendUnansweredWrite: {
    roles: ['director'],
    weight: 12,
    async run({ random, history }) {
      const write = random.pickElement(history.unansweredWrites.slice(-10));
      pull(history.unansweredWrites, [write]);

      const { revision } = await write.api.sendWrite(write.request, write.idempotencyKey);
      expect(revision, `revision of the repeated ${write.request.path}`).toBe(write.revision);
    },
  },
};
