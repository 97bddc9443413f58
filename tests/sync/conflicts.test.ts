import { describeConflict } from '@domkrat/app/modules/more/model/conflictDetails';
import { updateLineOperation } from '@domkrat/app/modules/orders/services/lineOperations';
import { listRows } from '@domkrat/app/sync/tables';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { operationDefinitions } from '../support/operationDefinitions';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, mechanic;
beforeEach(async () => {
  ({ director, admin, mechanic } = await createTestOrganisation(server));
});

async function listSyncedConflicts(employee) {
  return (await requireData(employee.get('/sync'))).changes.edit_conflicts ?? [];
}

describe.each(['earlier', 'later'])('offline edits of one line, the %s sent first', (firstSent) => {
  let order, devices;

  async function editOffline(employee, qty) {
    const device = await startTestDevice(server.apiUrl, employee);
    onTestFinished(device.stop);
    await device.setNetworkMode('offline');
    await device.enqueueOperation(updateLineOperation, {
      orderId: order.id,
      lineId: order.lines[0].id,
      changed_fields: { qty },
      base_revision: order.revision,
    });
    return { ...device, employeeId: employee.id };
  }

  function listConflicts({ employeeId, getState }) {
    const { tables } = getState();
    return listRows(tables.edit_conflicts).map((conflict) =>
      describeConflict(conflict, { employeeId, tables, operationDefinitions }),
    );
  }

  beforeEach(async () => {
    order = await createTestOrder(admin);
    devices = { earlier: await editOffline(mechanic, 2), later: await editOffline(admin, 3) };
    await devices[firstSent].setNetworkMode('online');
    await devices[firstSent === 'earlier' ? 'later' : 'earlier'].setNetworkMode('online');
    await devices[firstSent].runSync();
  });

  it('show both authors the order, the line, the field and the two values', () => {
    const expectedConflict = {
      subject: expect.stringMatching(/^Заказ №\s1 .*Замена масла/),
      savedValues: ['Количество: 3'],
      replacedValues: ['Количество: 2'],
    };

    expect(listConflicts(devices.earlier)).toMatchObject([{ ...expectedConflict, isLoser: true }]);
    expect(listConflicts(devices.later)).toMatchObject([{ ...expectedConflict, isLoser: false }]);
  });

  it('let the author of the earlier edit restore it', async () => {
    const [{ restoration }] = listConflicts(devices.earlier);

    await devices.earlier.enqueueOperation(restoration.definition, restoration.payload);
    await devices.earlier.runSync();

    expect((await getOrder(admin, order)).lines).toMatchObject([{ qty: 2 }]);
    expect(listConflicts(devices.earlier)).toMatchObject([{ isRestored: true }]);
  });

  it('are not reported to a third employee', async () => {
    expect(await listSyncedConflicts(director)).toEqual([]);
  });
});

describe("a conflict over an item's cost and price", () => {
  it('omits the cost for an author who has lost cost.view', async () => {
    const { id, revision: base_revision } = await createTestItem(admin);
    await requireData(admin.patch(`/items/${id}`, { cost: 100, price: 300 }, { base_revision }));
    await requireData(director.patch(`/items/${id}`, { cost: 200, price: 400 }, { base_revision }));

    await requireData(director.patch(`/employees/${admin.id}`, { role: 'mechanic' }));

    const [{ winning_values, losing_values }] = await listSyncedConflicts(admin);
    expect([winning_values, losing_values]).toEqual([{ price: 400 }, { price: 300 }]);
  });
});
