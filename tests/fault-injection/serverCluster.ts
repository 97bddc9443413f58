import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { ProductionServer } from '../support/productionServer';
import { createTestClient, requireData } from '../support/testClient';

const WAIT_TIMEOUT_MS = 120_000;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, intervalMs = 50) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;

  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Timeout of ${WAIT_TIMEOUT_MS} ms exceeded while waiting for ${getValue}`);
}

/** Two server processes on one database, and a client that spans their restarts. */
export async function startServerCluster(server: ProductionServer, accessToken: string) {
  let processes = [server, await server.addProcess()];
  let requestCount = 0;

  /** Returns null when the outcome of the request is unknown. */
  async function sendToNextProcess(method: string, path: string, body: unknown, headers: object) {
    const { apiUrl } = await waitUntil(() => processes[requestCount++ % processes.length]);
    const client = createTestClient(apiUrl, accessToken);
    const response = await client.sendRequest(method, path, body, headers).catch(() => null);

    return response?.status === 503 ? null : response;
  }

  return {
    /** Repeats the request with one idempotency key until it gets an answer, as the app does. */
    sendRequest(method: string, path: string, body?: unknown) {
      const headers = { 'Idempotency-Key': randomUUID() };
      return requireData(waitUntil(() => sendToNextProcess(method, path, body, headers)));
    },

    /** Sends SIGKILL to both processes, so the one that runs the worker is always hit. */
    async killAndRestart() {
      const killedProcesses = processes;
      processes = [];
      await Promise.all(killedProcesses.map((serverProcess) => serverProcess.kill()));
      processes = await Promise.all([server.addProcess(), server.addProcess()]);
    },
  };
}

export type ServerCluster = Awaited<ReturnType<typeof startServerCluster>>;
