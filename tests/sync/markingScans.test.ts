import {
  attachCodeOperation,
  removeCodeOperation,
  setExemptionOperation,
} from '@domkrat/app/modules/orders/services/markingOperations';
import { findCodeRefusal } from '@domkrat/app/modules/stock/model/markingChecks';
import { openContainerOperation } from '@domkrat/app/modules/stock/services/stockOperations';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  buildMarkedLine,
  buildMarkingCode,
  createTestBulkOil,
  createTestTyre,
  OIL_GTIN,
} from '../support/markingFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { getItem } from '../support/stockFixtures';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, tyre, oil, order, lineKey, device;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
  tyre = await createTestTyre(admin);
  oil = await createTestBulkOil(admin);
  order = await createTestOrder(admin, { lines: [buildMarkedLine(tyre, [1])] });
  await createTestOrder(admin, { lines: [buildMarkedLine(tyre, [9])] });
  lineKey = { orderId: order.id, lineId: order.lines[0].id };
  device = await startTestDevice(server.apiUrl, admin);
  await device.setNetworkMode('offline');
});
afterEach(() => device.stop());

describe('a code attached, a code removed and an exemption made offline', () => {
  const EXPECTED_ORDER = {
    total: 1_000_000,
    lines: [{ qty: 2, marking_codes: [buildMarkingCode(2)], marking_exempt_qty: 1 }],
  };

  beforeEach(async () => {
    await device.enqueueOperation(attachCodeOperation, {
      ...lineKey,
      marking_code: buildMarkingCode(2),
    });
    await device.enqueueOperation(removeCodeOperation, {
      ...lineKey,
      marking_code: buildMarkingCode(1),
    });
    await device.enqueueOperation(setExemptionOperation, { ...lineKey, reason: 'Код не читается' });
  });

  it('are predicted on the device', () => {
    expect(device.getState().tables.work_orders.get(order.id)).toMatchObject(EXPECTED_ORDER);
  });

  it('reach the server after a reconnection', async () => {
    await device.setNetworkMode('online');

    expect(await getOrder(admin, order)).toMatchObject(EXPECTED_ORDER);
  });
});

describe('a container opened offline', () => {
  it('reaches the server after a reconnection', async () => {
    const marking_code = buildMarkingCode(3, OIL_GTIN);
    await device.enqueueOperation(openContainerOperation, { id: oil.id, marking_code });
    await device.setNetworkMode('online');

    expect((await getItem(admin, oil)).open_container_code).toBe(marking_code);
  });
});

describe('findCodeRefusal', () => {
  it.each([
    ['marking_code_malformed', buildMarkingCode(2).slice(0, 31)],
    ['marking_code_repeated', buildMarkingCode(1)],
    ['marking_code_item_mismatch', buildMarkingCode(2, OIL_GTIN)],
    ['marking_code_in_use', buildMarkingCode(9)],
  ])('predicts %s from the cache', (code, scannedText) => {
    const target = { item: tyre, unit: tyre.unit, order };

    expect(findCodeRefusal(device.getState().tables, target, scannedText)).toMatchObject({ code });
  });
});
