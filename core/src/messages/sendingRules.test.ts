import { describe, expect, it } from 'vitest';
import { canSendAt, getNextReminderDate, isOptOutText } from './sendingRules';

describe('canSendAt', () => {
  it.each([
    ['08:59', false],
    ['09:00', true],
    ['19:59', true],
    ['20:00', false],
  ])('for an automatic message at %s local time returns %s', (time, expected) => {
    expect(canSendAt('automatic', `2027-01-15T${time}:00+10:00`, 'Asia/Vladivostok')).toBe(
      expected,
    );
  });

  it('allows a manual message at night', () => {
    expect(canSendAt('manual', '2027-01-15T23:00:00+03:00', 'Europe/Moscow')).toBe(true);
  });
});

describe('getNextReminderDate', () => {
  it('counts 3 days from the local date', () => {
    expect(getNextReminderDate('2027-01-15T21:30:00Z', 'Europe/Moscow')).toBe('2027-01-19');
  });
});

describe('isOptOutText', () => {
  it.each([
    ['СТОП', true],
    [' стоп! ', true],
    ['/stop', true],
    ['СТОП, больше не надо', true],
    ['Спасибо. Стоп', true],
    ['Стоп - надоело', true],
    ['Хочу отписаться от рассылки', true],
    ['Стоп-сигнал не горит', false],
    ['Стоп сигнал не горит', false],
    ['Стопорное кольцо привезу', false],
    ['Не работает старт-стоп', false],
    ['Горит лампа стоп', false],
    ['Не горит стоп-сигнал', false],
  ])('for "%s" returns %s', (text, expected) => {
    expect(isOptOutText(text)).toBe(expected);
  });
});
