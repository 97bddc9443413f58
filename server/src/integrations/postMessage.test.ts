import { afterEach, expect, it, vi } from 'vitest';
import { postMessage } from './postMessage';

afterEach(() => vi.unstubAllGlobals());

it.each([
  ['ECONNREFUSED', 'unreachable'],
  ['ENOTFOUND', 'unreachable'],
  ['UND_ERR_CONNECT_TIMEOUT', 'unreachable'],
  ['ECONNRESET', 'outcome_unknown'],
  ['UND_ERR_SOCKET', 'outcome_unknown'],
])('classifies the network error %s as %s', async (code, reason) => {
  const error = new TypeError('fetch failed', { cause: Object.assign(new Error(), { code }) });
  vi.stubGlobal('fetch', () => Promise.reject(error));

  const failure = await postMessage({
    url: 'https://messenger.test',
    body: {},
    parseRefusal: () => undefined,
  });

  expect(failure).toEqual({ reason });
});
