import { describe, expect, it } from 'vitest';
import { resolveApiUrl } from '../../app/resolveApiUrl';
import { findDevelopmentContent } from '../../app/scripts/findDevelopmentContent.mjs';

describe('resolveApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(resolveApiUrl('https://example.com/api/', true)).toBe('https://example.com/api');
  });

  it.each([
    undefined,
    '',
    'example.com',
    'http://example.com',
    'https://user:password@example.com',
    'https://example.com?key=1',
  ])('rejects %j in a release build', (setting) => {
    expect(() => resolveApiUrl(setting, true)).toThrow('DOMKRAT_API_URL');
  });

  it('defaults to the development server in a debug build', () => {
    expect(resolveApiUrl(undefined, false)).toBe('http://localhost:4000');
  });
});

describe('findDevelopmentContent', () => {
  it('finds a module from dev/', () => {
    const modulePaths = ['app/src/device/native/files.ts', 'dev/preview/fakeFiles.ts'];

    expect(findDevelopmentContent(modulePaths, '')).toEqual(['dev/preview/fakeFiles.ts']);
  });

  it('finds test logins', () => {
    expect(findDevelopmentContent([], '["director@demo.test","+79000000011"]')).toEqual([
      '@demo.test',
      '+79000000011',
    ]);
  });
});
