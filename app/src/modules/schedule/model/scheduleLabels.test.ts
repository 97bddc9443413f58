import { formatPattern } from './scheduleLabels';

describe('formatPattern', () => {
  it('merges weekdays with equal hours', () => {
    const hours = { start: 540, end: 1080 };
    const days = [hours, hours, null, hours, hours, { start: 600, end: 900 }, null];

    expect(formatPattern({ kind: 'weekly', days })).toBe(
      'Пн–Вт, Чт–Пт 09:00–18:00\nСб 10:00–15:00',
    );
  });
});
