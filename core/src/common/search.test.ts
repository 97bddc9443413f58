import { describe, expect, it } from 'vitest';
import { buildSearchKey, createQueryMatcher } from './search';

const searchKey = buildSearchKey(['Фёдоров Игорь', '+79001234567', 'Н845ВС77', 'W712/95', null]);

describe('createQueryMatcher', () => {
  it.each(['89001234567', '900 123', '4567', 'H845BC77', 'федоров', 'w71295', 'игорь фед'])(
    'matches %s',
    (query) => {
      expect(createQueryMatcher(query)(searchKey)).toBe(true);
    },
  );

  it.each(['петров', 'игорь петров', '123 900', '4567Н845'])('does not match %s', (query) => {
    expect(createQueryMatcher(query)(searchKey)).toBe(false);
  });
});
