import { setGenericPassword } from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockItems.set(service, { username, password }),
  ),
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
}));

const tokens = { access_token: 'access', refresh_token: 'refresh', employee_id: 'employee' };

describe('tokenStorage', () => {
  it('reads the tokens that it wrote', async () => {
    await tokenStorage.writeTokens(tokens);

    expect(await tokenStorage.readTokens()).toEqual(tokens);
  });

  it('reads null after clearTokens', async () => {
    await tokenStorage.writeTokens(tokens);
    await tokenStorage.clearTokens();

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  it("keeps each login's device token after clearTokens", async () => {
    await tokenStorage.writeDeviceToken('+79000000001', 'first');
    await tokenStorage.writeDeviceToken('+79000000002', 'second');
    await tokenStorage.clearTokens();

    expect(await tokenStorage.readDeviceToken('+79000000001')).toBe('first');
  });

  it('rejects when the keychain does not store the item', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(tokenStorage.writeTokens(tokens)).rejects.toThrow('did not store');
  });
});
