import { buildCompletionActDocument } from '@domkrat/app/modules/orderDocuments/model/completionActDocument';
import { buildWorkOrderDocument } from '@domkrat/app/modules/orderDocuments/model/workOrderDocument';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildMarkedLine, createTestTyre } from '../support/markingFixtures';
import { loadDocumentData } from '../support/orderDocumentFixtures';
import { createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder, sendRefund } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { director, admin, mechanic } = await createTestOrganisation(server);
await openTestShift(director);
const { client, vehicle } = await createTestClientWithVehicle(director, {
  kind: 'company',
  name: 'ООО «Такси Плюс»',
  tax_id: '7707083893',
  kpp: '770701001',
  address: 'Москва, ул. Мира, 5',
});
const order = await createTestOrder(director, {
  client_id: client.id,
  vehicle_id: vehicle.id,
  lines: [{ ...SERVICE_LINE, mechanic_id: mechanic.id }],
});
await payTestOrder(director, order, { hand_over: true });

async function printDocuments(employee) {
  const data = await loadDocumentData(employee, order.id);
  return buildWorkOrderDocument(data).markup + buildCompletionActDocument(data).markup;
}

const signedMarkup = await printDocuments(director);

describe('the documents of a closed order', () => {
  it.each(['7707083893 / 770701001', 'Юридический адрес', 'Москва, ул. Мира, 5'])(
    "print a company's %s",
    (expectedText) => {
      expect(signedMarkup).toContain(expectedText);
    },
  );

  it.each([
    [
      'shop',
      () =>
        director.patch('/organisation', {
          name: 'Новый гараж',
          vat_rate: 'vat22',
          warranty_text: '5 дней',
        }),
    ],
    [
      'client',
      () => director.patch(`/clients/${client.id}`, { name: 'ООО «Везёт»', address: 'Тверь' }),
    ],
    ['vehicle', () => director.patch(`/vehicles/${vehicle.id}`, { plate: 'В456ОР96' })],
    ['intake', () => director.patch(`/orders/${order.id}`, { complaint: 'Стук', mileage: 1000 })],
    ['mechanic', () => director.patch(`/employees/${mechanic.id}`, { name: 'Пётр Новиков' })],
    [
      'balance',
      () =>
        sendRefund(director, order, {
          lines: [{ line_id: order.lines[0].id, qty: 1, restock: false }],
          tenders: [{ method: 'cash', amount: 200_000 }],
        }),
    ],
  ])(
    'are reprinted unchanged by a colleague after a change of the %s',
    async (_subject, sendChange) => {
      await requireData(sendChange());

      expect(await printDocuments(admin)).toBe(signedMarkup);
    },
  );
});

it("omits the client's contacts from the snapshot without clients.view_contacts", async () => {
  const { handover_snapshot } = await getOrder(mechanic, order);

  expect(Object.keys(handover_snapshot.client).sort()).toEqual(['kind', 'kpp', 'name', 'tax_id']);
});

it('prints the marking code of a line in the act', async () => {
  const lines = [buildMarkedLine(await createTestTyre(director), [7])];
  const { id } = await createTestOrder(director, { lines });

  const { markup } = buildCompletionActDocument(await loadDocumentData(director, id));

  expect(markup).toContain('SN00000000007');
});
