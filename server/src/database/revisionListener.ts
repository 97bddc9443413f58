import type { Notification, Pool } from 'pg';
import type { Logger } from 'pino';
import { openDedicatedConnection, type DedicatedConnection } from './dedicatedConnection';

/** Each write notifies this channel with `<org_id>:<revision>` when it commits. */
export const REVISION_CHANNEL = 'organisation_revisions';

export interface RevisionListener {
  start(): Promise<void>;
  /**
   * Resolves when the organisation commits a revision above `knownRevision` or `timeoutMs` passes.
   * It also resolves early on `signal`, shutdown or a reconnection, so the caller must read again.
   */
  waitForCommit(
    orgId: string,
    knownRevision: number,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<void>;
  getSubscriberCount(): number;
  isStopped(): boolean;
  stop(): Promise<void>;
}

interface Subscriber {
  orgId: string;
  knownRevision: number;
  notify: () => void;
}

export function createRevisionListener(pool: Pool, logger: Logger): RevisionListener {
  const latestRevisions = new Map<string, number>();
  const subscribers = new Set<Subscriber>();
  let connection: DedicatedConnection | undefined;
  let isStopped = false;

  function handleNotification({ payload = '' }: Notification): void {
    const [orgId = '', revisionText] = payload.split(':');
    const revision = Number(revisionText);
    latestRevisions.set(orgId, revision);

    for (const subscriber of subscribers) {
      if (subscriber.orgId === orgId && subscriber.knownRevision < revision) {
        subscriber.notify();
      }
    }
  }

  function notifyAllSubscribers(): void {
    subscribers.forEach((subscriber) => subscriber.notify());
  }

  return {
    async start() {
      connection = await openDedicatedConnection(pool, logger, async (client) => {
        latestRevisions.clear();
        client.on('notification', handleNotification);
        await client.query(`listen ${REVISION_CHANNEL}`);
        // Commits made while the connection was down sent no notification to this process.
        notifyAllSubscribers();
      });
    },

    waitForCommit(orgId, knownRevision, timeoutMs, signal) {
      if (isStopped || (latestRevisions.get(orgId) ?? 0) > knownRevision) {
        return Promise.resolve();
      }

      return new Promise((resolve) => {
        const subscriber = { orgId, knownRevision, notify: finishWait };
        const timer = setTimeout(finishWait, timeoutMs);
        subscribers.add(subscriber);
        signal?.addEventListener('abort', finishWait);

        function finishWait(): void {
          clearTimeout(timer);
          subscribers.delete(subscriber);
          resolve();
        }
      });
    },

    getSubscriberCount: () => subscribers.size,
    isStopped: () => isStopped,

    async stop() {
      isStopped = true;
      notifyAllSubscribers();
      await connection?.close();
    },
  };
}
