import { generatePhone } from '@domkrat/dev/createDevOrganisation';
import { createOrganisation } from '@domkrat/server/modules/onboarding/createOrganisation';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { signIn } from '../support/testClient';
import { getButton, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

let director;
test.beforeEach(async ({ server }) => {
  const phone = generatePhone();
  await createOrganisation(server.services, {
    name: 'Новый автосервис',
    time_zone: 'Europe/Moscow',
    director: { name: 'Виктор Лебедев', phone },
  });
  director = await signIn(server, phone);
});

test('Home leads a new organisation to its unconfigured register', async ({ openApp }) => {
  const page = await openApp(director);

  await tapButton(page, /Подключите кассу/);

  await expect(getVisibleText(page, /не подключена/)).toBeVisible();
});

test('Home stops asking a sole director for staff after the first handover', async ({
  openApp,
}) => {
  const page = await openApp(director);
  await getButton(page, /Добавьте сотрудников/).waitFor();

  await openTestShift(director);
  await payTestOrder(director, await createTestOrder(director), { hand_over: true });

  await expect(getButton(page, /Добавьте сотрудников/)).toBeHidden();
});
