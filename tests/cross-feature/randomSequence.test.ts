import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { startTestServer } from '../support/testServer';
import { debtChecks } from './checks/debts';
import { exportChecks } from './checks/export';
import { financeChecks } from './checks/finance';
import { ledgerChecks } from './checks/ledgers';
import { payChecks } from './checks/pay';
import { phoneChecks } from './checks/phones';
import { registerChecks } from './checks/register';
import { shiftChecks } from './checks/shifts';
import { listUnusedEndpoints } from './endpointCoverage';
import { listUnsuccessfulOperations, runSequence } from './runSequence';
import { createShop } from './shop';

const FIRST_SEED = Number(process.env.SEED ?? 5);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 1);
const STEP_COUNT = Number(process.env.STEP_COUNT ?? 300);
const SEQUENCE_TIMEOUT_MS = STEP_COUNT * 2000;

const CHECKS_BY_AREA = {
  ledgers: ledgerChecks,
  finance: financeChecks,
  debts: debtChecks,
  pay: payChecks,
  shifts: shiftChecks,
  "the accountant's export": exportChecks,
  'the register': registerChecks,
  phones: phoneChecks,
};

describe.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))('the sequence of SEED=%i', (seed) => {
  let server, shop, log;

  beforeAll(async () => {
    server = await startTestServer();
    parseFilesInProcess(server);
    shop = await createShop(server, seed);
    log = await runSequence(shop, STEP_COUNT);
  }, SEQUENCE_TIMEOUT_MS);

  afterAll(async () => {
    await shop?.stopPhones();
    await server.stop();
  });

  it('has a successful step of every operation', () => {
    expect(listUnsuccessfulOperations(log)).toEqual([]);
  });

  it('has an accepted request to every endpoint that writes a ledger', () => {
    expect(listUnusedEndpoints(log.acceptedRequests)).toEqual([]);
  });

  describe.each(Object.entries(CHECKS_BY_AREA))('%s', (_area, checks) => {
    it.each(Object.entries(checks))('%s', (_title, runCheck) => runCheck(shop));
  });
});
