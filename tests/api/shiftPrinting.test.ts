import { buildZReportDocument } from '@domkrat/app/modules/shifts/model/zReportDocument';
import { HOUR_MS } from '@domkrat/core/common/localTime';
import { getZReportNumbers } from '@domkrat/core/shifts/zReport';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  advanceTillTime,
  createTestSale,
  createTestTill,
  listRegisteredTypes,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let till: TestTill;
beforeEach(async () => {
  till = await createTestTill(server);
});

function restoreRegisterAndRetry() {
  till.register.setMode('fiscalised');
  return requireData(till.cashier.post(`/shifts/${till.shift.id}/retry-printing`));
}

describe('a 26-hour shift that closes while the register is down', () => {
  let shift;
  beforeEach(async () => {
    await advanceTillTime(till, 26 * HOUR_MS);
    await waitForReceipt(till, await createTestSale(till));
    till.register.setMode('unreachable');
    shift = await closeTestShift(till.director, till.shift, 200_000);
  });

  it('has only an interim Z report', () => {
    expect(getZReportNumbers(shift)).toEqual({ closingNumber: null, interimNumbers: ['3'] });
  });

  it('prints «Не снят» in its PDF', async () => {
    const [organisation] = await listSyncedRows(till.director, 'organisations');

    expect(buildZReportDocument(shift, organisation, new Map()).markup).toContain('Не снят');
  });

  it('has the reason of the failure', () => {
    expect(shift.z_report).toMatchObject({
      status: 'failed',
      failure_reason: 'register_unreachable',
    });
  });

  it('notifies the cashier', async () => {
    expect(await listSyncedRows(till.cashier, 'notifications')).toMatchObject([
      { title: 'Z-отчёт не снят', screen_path: 'shift' },
    ]);
  });

  it('gets its closing report in a new revision after a retry', async () => {
    const retriedShift = await restoreRegisterAndRetry();

    expect(getZReportNumbers(retriedShift)).toEqual({ closingNumber: '6', interimNumbers: ['3'] });
    expect(retriedShift.revision).toBeGreaterThan(shift.revision);
  });
});

describe('paper that ends during a receipt', () => {
  beforeEach(async () => {
    till.register.setMode('paper_ends');
    await createTestSale(till);
    await expect
      .poll(() => listSyncedRows(till.cashier, 'cash_shifts'))
      .toMatchObject([{ print_failure_reason: 'no_paper' }]);
  });

  it('notifies the cashier once, also after a failed retry', async () => {
    await requireData(till.cashier.post(`/shifts/${till.shift.id}/retry-printing`));

    expect(await listSyncedRows(till.cashier, 'notifications')).toMatchObject([
      { title: 'Чек пробит, но не напечатан' },
    ]);
  });

  it('leaves the shift after a retry that registers nothing', async () => {
    expect((await restoreRegisterAndRetry()).print_failure_reason).toBeNull();
    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell']);
  });
});
