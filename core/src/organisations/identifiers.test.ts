import { describe, expect, it } from 'vitest';
import { isReusableSbpLink, isSbpLink, isValidInn, isValidOgrn } from './identifiers';

const SBP_LINK = 'https://qr.nspk.ru/AS10003P3RH0LJ2A9ROO038L6NT5RU1M';

describe('isValidInn', () => {
  it.each(['1234567894', '123456789047'])('accepts %s', (inn) => {
    expect(isValidInn(inn)).toBe(true);
  });

  it.each(['1234567895', '123456789037', '123456789048', '12345678', ''])('rejects "%s"', (inn) => {
    expect(isValidInn(inn)).toBe(false);
  });
});

describe('isValidOgrn', () => {
  it.each(['1027700132195', '304500116000157'])('accepts %s', (ogrn) => {
    expect(isValidOgrn(ogrn)).toBe(true);
  });

  it.each(['1027700132196', '304500116000158', '10277001321'])('rejects %s', (ogrn) => {
    expect(isValidOgrn(ogrn)).toBe(false);
  });
});

describe('isSbpLink', () => {
  it.each([SBP_LINK, `${SBP_LINK}?type=01&bank=000000000001`])('accepts %s', (link) => {
    expect(isSbpLink(link)).toBe(true);
  });

  it.each([SBP_LINK.slice(0, -1), SBP_LINK.replace('nspk.ru', 'example.com')])(
    'rejects %s',
    (link) => {
      expect(isSbpLink(link)).toBe(false);
    },
  );
});

describe('isReusableSbpLink', () => {
  it.each(['type=02', 'type=01&sum=10000&cur=RUB'])('rejects a link with %s', (query) => {
    expect(isReusableSbpLink(`${SBP_LINK}?${query}`)).toBe(false);
  });
});
