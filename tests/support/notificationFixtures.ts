import { createTestSale, createTestTill, waitForFiscalWorker } from './fiscalFixtures';
import { createTestProcedure } from './knowledgeFixtures';
import { createTestRecommendation } from './marketingFixtures';
import { createTestOrder, SERVICE_LINE } from './orderFixtures';
import { createTestPayEntry } from './payrollFixtures';
import { buildSlot, createTestBooking, getMoscowInstant } from './scheduleFixtures';
import { requireData } from './testClient';
import { createTestEmployee } from './testOrganisation';
import type { TestServer } from './testServer';

/** Creates an organisation and returns a mechanic who has one notification of each kind. */
export async function createNotifiedMechanic(server: TestServer) {
  server.clock.setTime(getMoscowInstant('12:00'));
  const till = await createTestTill(server);
  const { director, orgId, register } = till;
  const mechanic = await createTestEmployee(server, orgId, {
    permissions: { 'marketing.manage': true },
  });

  const order = await createTestOrder(director, {
    lines: [{ ...SERVICE_LINE, mechanic_id: mechanic.id }],
  });
  await createTestBooking(director, buildSlot(mechanic, '15:00', '16:00', '2027-02-01'));
  await createTestPayEntry(director, mechanic);
  await createTestProcedure(director, { requires_ack: false });
  await requireData(director.post('/reviews', { rating: 2, source: 'yandex' }));

  const { id } = await createTestRecommendation(mechanic, order);
  await requireData(director.post(`/recommendations/${id}/answer`, { answer: 'approved' }));

  register.setMode('failed');
  await createTestSale(till);
  await waitForFiscalWorker(till);

  return mechanic;
}
