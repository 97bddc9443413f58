import { setFiscalRegisterCommand } from '@domkrat/server/modules/fiscalRegister/setFiscalRegister';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  waitForReceipt,
} from '../support/fiscalFixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const emulator = server.emulators.fiscalRegister;

let till, currentUrl;
beforeEach(async () => {
  till = await createTestTill(server);
  currentUrl = addRegister();
  till.register = emulator.getRegister(till.orgId);
  await runCommand({ url: currentUrl });
});

function addRegister() {
  return emulator.addRegister(till.orgId, 'Europe/Moscow');
}

function runCommand(options: { url: string; deviceId?: string; force?: boolean }) {
  return setFiscalRegisterCommand.run(server.services, { orgId: till.orgId, ...options });
}

describe('set-fiscal-register while the outcome of a receipt is unknown', () => {
  let payment;
  beforeEach(async () => {
    till.register.setMode('queue_blocked');
    payment = await createTestSale(till);
    await waitForReceipt(till, payment);
  });

  it('rejects another address and names the receipt', async () => {
    await expect(runCommand({ url: addRegister() })).rejects.toThrow(payment.fiscal_document_id);
  });

  it('rejects another device at the same address', async () => {
    await expect(runCommand({ url: currentUrl, deviceId: 'second' })).rejects.toThrow('--force');
  });

  it('accepts new credentials at the same address', async () => {
    const url = new URL(currentUrl);
    url.password = 'Changed-password-1';

    await expect(runCommand({ url: url.href })).resolves.toMatchObject({ org_id: till.orgId });
  });

  it('sends the receipt to another address with --force', async () => {
    await runCommand({ url: addRegister(), force: true });

    expect((await waitForReceipt(till, payment)).status).toBe('fiscalised');
  });
});

describe('set-fiscal-register while a failed receipt was never sent', () => {
  it('sends the receipt to the new register', async () => {
    till.register.setMode('unreachable');
    const payment = await createTestSale(till);
    await waitForReceipt(till, payment);

    await runCommand({ url: addRegister() });
    await waitForReceipt(till, payment);

    const register = emulator.getRegister(till.orgId);
    expect(listRegisteredReceipts({ ...till, register })).toHaveLength(1);
  });
});
