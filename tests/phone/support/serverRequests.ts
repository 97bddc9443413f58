import { createTestClient, requireData } from '../../support/testClient';

/** The message of serveDemoShop.ts. */
export const server = JSON.parse(process.env.TEST_SERVER);

const controlClient = createTestClient(server.controlUrl);

export async function getVerificationCode(login: string) {
  return (await controlClient.get('/verification-codes', { login })).code;
}

async function signInByApi(login: string) {
  const anonymousClient = createTestClient(server.apiUrl);
  await anonymousClient.post('/auth/request-code', { login });
  const code = await getVerificationCode(login);
  const tokens = await requireData(anonymousClient.post('/auth/verify', { login, code }));

  return { ...createTestClient(server.apiUrl, tokens.access_token), login, tokens };
}

/** Creates an empty organisation and returns its administrator. */
export async function createTestAdmin() {
  const { employees } = await controlClient.post('/organisations');
  return signInByApi(employees.admin.phone);
}
