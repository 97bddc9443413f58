import { createServer } from '@domkrat/server/createServer';
import { createPool } from '@domkrat/server/database/connection';
import { createSmtpMailGateway } from '@domkrat/server/integrations/mail/mailGateway';
import { DEFAULT_LIMITS } from '@domkrat/server/limits/limits';
import { createLogger } from '@domkrat/server/logger';
import { DEFAULT_SIGN_IN_LIMITS } from '@domkrat/server/modules/auth/signInLimits';
import type { Services } from '@domkrat/server/services';
import cors from 'cors';
import express, { type Express } from 'express';
import type { PoolConfig } from 'pg';
import { AdjustableClock } from './AdjustableClock';
import { createDatabaseIfMissing } from './databaseAdministration';
import type { Emulator } from './emulators/emulator';
import { startEmulators, type Emulators } from './emulators/startEmulators';
import { FakePushGateway } from './FakePushGateway';
import { getLoopbackUrl, startLoopbackServer } from './loopbackServer';
import { MaintenanceMode } from './MaintenanceMode';
import { startSmtpServer } from './smtpServer';

export const DEV_SECRET_KEY = Buffer.alloc(32, 'development');

export const allowPreviewOrigin = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  maxAge: 3600,
});

export interface DevServerOptions {
  databaseUrl: string;
  poolOptions?: PoolConfig;
  mediaDirectory: string;
  /** The default is a free port. */
  port?: number;
  onVerificationCode?: (login: string, code: string) => void;
}

export interface DevServer {
  apiUrl: string;
  services: Services;
  clock: AdjustableClock;
  pushGateway: FakePushGateway;
  emulators: Emulators;
  maintenanceMode: MaintenanceMode;
  /** The last code sent to each login, by push or by email. The newest entry is last. */
  verificationCodes: Map<string, string>;
  /** Moves the clock of the server and the emulators, then runs the periodic tasks once. */
  setTime(instant: Date | string): Promise<void>;
  stop(): Promise<void>;
}

/** Starts everything except the API's listener. */
async function createDevServer(
  options: DevServerOptions,
): Promise<DevServer & { httpApp: Express }> {
  await createDatabaseIfMissing(options.databaseUrl);

  const verificationCodes = new Map<string, string>();
  function recordCode(login: string, code: string): void {
    verificationCodes.delete(login);
    verificationCodes.set(login, code);
    options.onVerificationCode?.(login, code);
  }

  const logger = createLogger('warn');
  const pool = createPool(options.databaseUrl, logger, options.poolOptions);
  const clock = new AdjustableClock();
  const pushGateway = new FakePushGateway(recordCode);
  const smtpServer = await startSmtpServer(recordCode);
  const emulators = await startEmulators(clock);
  const maintenanceMode = new MaintenanceMode();
  const apiUrl = getLoopbackUrl(options.port ?? 0);

  const server = await createServer({
    pool,
    clock,
    logger,
    pushGateway,
    mailGateway: createSmtpMailGateway(smtpServer.url, 'no-reply@domkrat.test'),
    settings: {
      publicUrl: apiUrl,
      mediaDirectory: options.mediaDirectory,
      limits: { ...DEFAULT_LIMITS, session_requests_per_second: 100_000 },
      secretKey: DEV_SECRET_KEY,
      signInLimits: {
        ...DEFAULT_SIGN_IN_LIMITS,
        requestsIn10Minutes: 100_000,
        codesIn10Minutes: 1000,
        codesInDay: 10_000,
      },
    },
  });

  return {
    apiUrl,
    httpApp: express().use(allowPreviewOrigin, maintenanceMode.rejectRequests, server.httpApp),
    services: server.services,
    clock,
    pushGateway,
    emulators,
    maintenanceMode,
    verificationCodes,

    async setTime(instant) {
      clock.setTime(instant);
      await server.runPeriodicTasks();
    },

    async stop() {
      await server.stop();
      await Promise.all(Object.values<Emulator>(emulators).map((emulator) => emulator.stop()));
      server.services.mailGateway.close();
      await smtpServer.stop();
      await pool.end();
    },
  };
}

/** Runs the production server with stand-ins for everything outside it except PostgreSQL. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { httpApp, ...server } = await createDevServer(options);
  const httpServer = await startLoopbackServer(httpApp, options.port);
  // Without `options.port`, the address is known only after listening starts.
  server.services.settings.publicUrl = httpServer.url;

  return {
    ...server,
    apiUrl: httpServer.url,
    async stop() {
      await httpServer.stop();
      await server.stop();
    },
  };
}
