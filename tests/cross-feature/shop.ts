import { createApiClient } from '@domkrat/app/api/createApiClient';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { ROLES, type Role } from '@domkrat/core/employees/permissions';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { BANK_DETAILS, createTestCompany } from '../support/companyFixtures';
import { createTestBulkOil, createTestTyre } from '../support/markingFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestSupplier } from '../support/supplierFixtures';
import { requireData, type TestEmployee } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import {
  createTestEmployee,
  createTestOrganisation,
  createTestSession,
} from '../support/testOrganisation';
import type { TestServer } from '../support/testServer';
import { createModel } from './model';
import { createRandom } from './random';

/** The sequence crosses the end of this month. */
export const START_DATE = '2027-01-30';
export const TIME_ZONE = 'Asia/Vladivostok';
const PROMO_PERCENT = 7.5;

const PAY_TERMS = {
  director: { service_rate_pct: 0, turnover_rate_pct: 0 },
  admin: { service_rate_pct: 10, turnover_rate_pct: 3 },
  mechanic: { service_rate_pct: 40, turnover_rate_pct: 1.25 },
  secondMechanic: { service_rate_pct: 33.33, turnover_rate_pct: 0 },
  cashier: { service_rate_pct: 0, turnover_rate_pct: 0.5 },
};

async function createDirectories(director: TestEmployee) {
  await requireData(director.patch('/organisation', { ...BANK_DETAILS, loyalty_earn_pct: 5 }));
  await createTestClientWithVehicle(director);
  await createTestCompany(director);
  await createTestSupplier(director);
  await createTestItem(director, { promo_pct: PROMO_PERCENT });
  await createTestTyre(director, { opening_qty: 4, cost: undefined });
  await createTestBulkOil(director, { opening_qty: 10, promo_pct: PROMO_PERCENT });
}

/** A phone in the background holds no long poll, so it pulls only when the test asks. */
export async function startPhone(server: TestServer, login: string, options = {}) {
  const session = await createTestSession(server, login);
  const phone = await startTestDevice(server.apiUrl, session, options);
  phone.setForeground(false);
  await phone.runSync();
  return phone;
}

/** Unlike a test client, the app's API client renews its tokens as the days pass. */
async function signInApiClient(server: TestServer, login: string) {
  return createApiClient({
    apiUrl: server.apiUrl,
    tokens: (await createTestSession(server, login)).tokens,
    onTokensRefreshed: async () => {},
    onSessionRevoked: () => {},
  });
}

/** The director's phone syncs after each step. The others are offline between reconnections. */
export async function createShop(server: TestServer, seed: number) {
  const clock = { now: `${START_DATE}T00:00:00.000Z` };
  const getToday = () => getLocalDate(clock.now, TIME_ZONE);
  server.clock.setTime(clock.now);

  const organisation = await createTestOrganisation(server, { time_zone: TIME_ZONE });
  const { orgId, director } = organisation;
  const staff = { ...organisation, secondMechanic: await createTestEmployee(server, orgId) };
  for (const [name, terms] of Object.entries(PAY_TERMS)) {
    await requireData(director.patch(`/employees/${staff[name].id}`, terms));
  }
  await createDirectories(director);

  const actors = {} as Record<Role, { id: string; login: string; api; phone }>;
  for (const role of ROLES) {
    const { id, login } = staff[role];
    const phone = await startPhone(server, login);
    phone.network.mode = role === 'director' ? 'online' : 'offline';
    actors[role] = { id, login, phone, api: await signInApiClient(server, login) };
  }

  let lastNumber = 1000;
  return {
    server,
    orgId,
    actors,
    clock,
    getToday,
    random: createRandom(seed),
    model: createModel(getToday),
    register: server.emulators.fiscalRegister.getRegister(orgId),
    employees: Object.entries(PAY_TERMS).map(([name, terms]) => ({ id: staff[name].id, ...terms })),
    /** What the checks and later operations need, and no phone caches. */
    history: {
      invoices: [],
      goodsReceipts: [],
      unansweredWrites: [],
      externalReceiptIds: [] as string[],
      basePayChanges: [] as { period: string; amount: number }[],
    },
    /** Makes names and serials unique, so that lists sort the same in every run of a seed. */
    generateNumber: () => ++lastNumber,
    getPeriod: () => ({ start_date: '2027-01-01', end_date: getToday() }),
    getTables: () => actors.director.phone.getState().tables,
    readData: (path: string, query = {}) =>
      actors.director.api.readData({ method: 'get', path, query }),
    /** `$1` is the id of the organisation. */
    queryRows: async (query: string) => (await server.services.pool.query(query, [orgId])).rows,
    stopPhones: () => Promise.all(ROLES.map((role) => actors[role].phone.stop())),
  };
}

export type Shop = Awaited<ReturnType<typeof createShop>>;

/** Each check is a test, by its title. */
export type Checks = Record<string, (shop: Shop) => unknown>;
