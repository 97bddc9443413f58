import { createTestOrder, moveOrderToReady, SERVICE_LINE } from '../support/orderFixtures';
import { buildSlot, createTestBooking, getMoscowInstant } from '../support/scheduleFixtures';
import { getButton, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

function createJob(admin, name: string, mechanic_id: string | null, fields = {}) {
  return createTestOrder(admin, { lines: [{ ...SERVICE_LINE, name, mechanic_id }], ...fields });
}

test("a mechanic's Home starts with their unfinished cars, by deadline", async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  await createJob(admin, 'Замена свечей', mechanic.id);
  await createJob(admin, 'Замена колодок', mechanic.id, { promised_at: getMoscowInstant('15:00') });
  await createJob(admin, 'Замена ламп', null);
  await moveOrderToReady(admin, await createJob(admin, 'Замена ремня', mechanic.id));

  const page = await openApp(mechanic);

  await expect(page.getByRole('heading').nth(1)).toHaveText('Мои машины');
  await expect(getButton(page, /Замена/)).toHaveText([/Замена колодок/, /Замена свечей/]);
  await tapButton(page, /Замена колодок/);
  await expect(page.getByRole('heading', { name: /№\s2$/ })).toBeVisible();
});

test("Home lists tomorrow's bookings without «Приехал» when today has none left", async ({
  organisation: { admin, mechanic },
  openApp,
}) => {
  const slot = buildSlot(mechanic, '10:00', '11:00', '2027-01-16');
  await createTestBooking(admin, slot, { vehicle_name: 'Haval Jolion' });

  const page = await openApp(mechanic);

  await expect(getVisibleText(page, 'Мои записи на завтра')).toBeVisible();
  await expect(getButton(page, /Haval Jolion/)).toBeVisible();
  await expect(getButton(page, 'Приехал')).toHaveCount(0);
});
