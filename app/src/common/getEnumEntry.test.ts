import { getEnumEntry } from './getEnumEntry';

const STATUS_LABELS = { draft: 'Черновик', sent: 'Отправлен' };

describe('getEnumEntry', () => {
  it('returns the entry of a known value', () => {
    expect(getEnumEntry(STATUS_LABELS, 'sent', 'Другой статус')).toBe('Отправлен');
  });

  it('returns the fallback for an unknown value', () => {
    expect(getEnumEntry(STATUS_LABELS, 'in_transit', 'Другой статус')).toBe('Другой статус');
  });
});
