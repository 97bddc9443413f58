import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { executeChildTask } from './childProcesses/executeChildTask';
import type { Counters } from './counters';
import type { Database } from './database/connection';
import type { RevisionListener } from './database/revisionListener';
import type { MailGateway } from './integrations/mail/mailGateway';
import type { PushGateway } from './integrations/push/pushGateway';
import type { FairQueue } from './limits/fairQueue';
import type { Limits } from './limits/limits';
import type { RequestLimiter } from './limits/requestLimiter';
import type { WriteQueue } from './writes/writeQueue';

export interface Clock {
  now(): Date;
}

export interface SignInLimits {
  /** For each auth route and requester. */
  requestsIn10Minutes: number;
  /** For each login and requester. */
  codesIn10Minutes: number;
  codesInDay: number;
  /** For each login, shared by the requesters without a device token. */
  incorrectCodesInDay: number;
}

export interface ServerSettings {
  /** The origin at which clients reach this server, without a trailing slash. */
  publicUrl: string;
  mediaDirectory: string;
  limits: Limits;
  /** 32 bytes that encrypt integration secrets and sign codes, device tokens and cursors. */
  secretKey: Buffer;
  /** The number of reverse proxies in front of the server. The default trusts those on loopback. */
  trustedProxyCount?: number;
  signInLimits: SignInLimits;
}

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailGateway: MailGateway;
  /** Null disables push and sign-in by phone. */
  pushGateway: PushGateway | null;
  settings: ServerSettings;
}

export interface Services extends ServerDependencies {
  database: Database;
  revisionListener: RevisionListener;
  writeQueue: WriteQueue;
  importExportQueue: FairQueue;
  childProcessQueue: FairQueue;
  executeChildTask: typeof executeChildTask;
  imageQueue: FairQueue;
  longPollQueue: FairQueue;
  requestLimiter: RequestLimiter;
  counters: Counters;
}
