import { addDays, getLocalDate } from '@domkrat/core/common/localTime';
import { clients } from '@domkrat/server/database/schema/clients';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { createTestOrder } from './orderFixtures';
import { payTestOrder } from './paymentFixtures';
import { requireData, type TestEmployee } from './testClient';
import type { TestServer } from './testServer';

export const TEST_OFFER = {
  kind: 'service',
  name: 'Замена колодок',
  unit: 'piece',
  qty: 1,
  price: 150_000,
  item_id: null,
  service_id: null,
} as const;

export function createTestRecommendation(
  employee: TestEmployee,
  order: { id: string },
  fields = {},
) {
  return requireData(
    employee.post('/recommendations', { order_id: order.id, offer: TEST_OFFER, ...fields }),
  );
}

/** It needs an open shift. */
export async function createClosedOrder(employee: TestEmployee, fields = {}) {
  const order = await createTestOrder(employee, fields);
  await payTestOrder(employee, order, { hand_over: true });
  return order;
}

export async function issueTestLink(employee: TestEmployee, order: { id: string }) {
  return (await requireData(employee.post(`/orders/${order.id}/links`))).url;
}

export async function readPage(url: string) {
  return (await fetch(url)).text();
}

/** Returns the hidden field of the page's first answer form. */
export async function readOfferToken(url: string) {
  return /name="offer_token" value="([^"]+)"/.exec(await readPage(url))[1];
}

export function submitPageForm(url: string, formName: string, fields: Record<string, string>) {
  return fetch(`${url}/${formName}`, { method: 'POST', body: new URLSearchParams(fields) });
}

/** By default each client has WhatsApp, the marketing consent and a last visit 200 days ago. */
export function insertLapsedClients(
  server: TestServer,
  orgId: string,
  fieldsList: (Partial<typeof clients.$inferInsert> & { dayCount?: number })[],
) {
  return runTenantWrite(server.services, orgId, ({ database, organisation, now }) => {
    const rows = fieldsList.map(({ dayCount = 200, ...fields }, index) => ({
      org_id: orgId,
      name: 'Орлова Анна',
      phone: `+7916${1_000_000 + index}`,
      messenger: 'whatsapp' as const,
      last_visit_at: addDays(getLocalDate(now, organisation.time_zone), -dayCount),
      marketing_consent_at: now,
      created_at: now,
      ...fields,
    }));
    return database.insert(clients).values(rows).returning();
  });
}
