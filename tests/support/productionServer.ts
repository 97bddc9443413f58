import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { cloneDatabase, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { LOOPBACK_HOST } from '@domkrat/dev/loopbackServer';
import { startSmtpServer } from '@domkrat/dev/smtpServer';
import { runCli } from '@domkrat/server/cli/runCli';
import packageJson from '../../package.json' with { type: 'json' };
import { prepareTemplateDatabase } from './templateDatabase';
import { signIn } from './testClient';
import { generateTestDatabaseUrl } from './testServer';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const WARN_LOG_LEVEL = 40;

const runProgram = promisify(execFile);

interface ListeningRecord {
  address: AddressInfo;
  metrics_address?: AddressInfo;
}

/** Runs the command of `npm start` on `entryPath`. The server's warnings and errors go to stderr. */
async function spawnServerProcess(entryPath: string, env: NodeJS.ProcessEnv) {
  const command = packageJson.scripts.start.replace('server/dist/main.js', `"${entryPath}"`);
  const child = spawn(command, {
    shell: true,
    env: { ...env, PATH: path.dirname(process.execPath) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const logLines = createInterface(child.stdout);

  const { address, metrics_address } = await new Promise<ListeningRecord>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    logLines.on('line', (line) => {
      const record = JSON.parse(line);
      if (record.address) resolve(record);
      if (record.level >= WARN_LOG_LEVEL) console.error(line);
    });
  });

  return {
    apiUrl: `http://${LOOPBACK_HOST}:${address.port}`,
    /** Needs the variable METRICS_PORT. */
    metricsUrl: `http://${metrics_address?.address}:${metrics_address?.port}/metrics`,
    pid: child.pid,
    /** Emits `line` for each log record. */
    logLines,
    /** Sends SIGTERM and returns the exit code. */
    async terminate() {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/**
 * Builds the production bundle and runs it as a child process, with its own database and a local
 * SMTP server. `environmentOverrides` adds or replaces configuration variables.
 */
export async function startProductionServer(environmentOverrides = {}) {
  // The bundle resolves its dependencies from its own location, so it stays inside the workspace.
  const runDirectory = path.join(SERVER_DIRECTORY, '.data', randomUUID());
  const outputDirectory = path.join(runDirectory, 'dist');
  await runProgram(process.execPath, ['build.js', outputDirectory], { cwd: SERVER_DIRECTORY });

  const databaseUrl = generateTestDatabaseUrl();
  await cloneDatabase(databaseUrl, await prepareTemplateDatabase());

  const verificationCodes = new Map<string, string>();
  const smtpServer = await startSmtpServer((login, code) => verificationCodes.set(login, code));
  const env = {
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: '0',
    PUBLIC_URL: 'https://domkrat.test',
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: path.join(runDirectory, 'media'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'no-reply@domkrat.test',
    LIMITS:
      'session_requests_per_second=100000,organisation_open_requests=1000,address_requests_per_day=1000,link_posts_per_hour=1000',
    ...environmentOverrides,
  };

  const processes = [];
  async function addProcess() {
    const serverProcess = await spawnServerProcess(path.join(outputDirectory, 'main.js'), env);
    processes.push(serverProcess);
    return serverProcess;
  }

  return {
    /** `apiUrl`, `pid`, `kill` and the like belong to the first process. */
    ...(await addProcess()),
    databaseUrl,
    outputDirectory,
    environment: env,
    verificationCodes,
    /** Starts another process on the same database. */
    addProcess,

    /** Runs the platform manager's CLI in this process and returns its output. */
    runCli: (...args: string[]) => runCli(args, env),

    /** Like `runCli`, with the built `cli.js` as a child process. */
    async runBuiltCli(...args: string[]) {
      const cliPath = path.join(outputDirectory, 'cli.js');
      const { stdout } = await runProgram(process.execPath, [cliPath, ...args], { env });
      return JSON.parse(stdout);
    },

    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
      await smtpServer.stop();
      await dropDatabase(databaseUrl);
      await rm(runDirectory, { recursive: true });
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Creates an organisation through the CLI and signs its director in by email. */
export async function createProductionOrganisation(server: ProductionServer, ...flags: string[]) {
  const email = `director-${randomUUID()}@domkrat.test`;
  const { org_id } = await server.runCli(
    'create-organisation',
    '--name=Автосервис на Репина',
    '--director-name=Виктор Лебедев',
    `--director-email=${email}`,
    ...flags,
  );

  return { orgId: org_id, director: await signIn(server, email) };
}
