import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { beforeEach, describe, expect, it } from 'vitest';
import { AdjustableClock } from '../../AdjustableClock';
import { EmulatedRegister } from './EmulatedRegister';
import { RegisterDevice } from './RegisterDevice';

const POSITION = {
  type: 'position',
  name: 'Фильтр',
  price: 50,
  quantity: 2,
  amount: 100,
  measurementUnit: 'piece',
  tax: { type: 'none' },
};
const SALE = {
  type: 'sell',
  taxationType: 'osn',
  items: [POSITION],
  payments: [{ type: 'cash', sum: 100 }],
};

describe('EmulatedRegister', () => {
  const clock = new AdjustableClock();
  let register: EmulatedRegister;

  beforeEach(() => {
    register = new EmulatedRegister(new RegisterDevice(clock, 'Europe/Moscow'));
  });

  it.each([
    ['an amount other than price times quantity', 16, { items: [{ ...POSITION, price: 49.99 }] }],
    ['a name outside CP866', 271, { items: [{ ...POSITION, name: '«Фильтр»' }] }],
    ['a sum with 3 decimals', 501, { payments: [{ type: 'cash', sum: 100.001 }] }],
    ['an underpayment', 66, { payments: [{ type: 'cash', sum: 99.99 }] }],
    ['a non-cash overpayment', 52, { payments: [{ type: 'electronically', sum: 101 }] }],
    ['a cash return above the cash counter', 80, { type: 'sellReturn' }],
  ])('rejects %s with error %i', (_description, code, fields) => {
    register.addRequest('first', [{ ...SALE, ...fields }]);

    expect(register.findResults('first')).toMatchObject([{ status: 'error', error: { code } }]);
  });

  it('rejects a receipt with error 68 once the shift is 24 hours old', () => {
    register.addRequest('first', [SALE]);
    clock.setTime(addMilliseconds(clock.now(), DAY_MS));

    register.addRequest('second', [SALE]);

    expect(register.findResults('second')).toMatchObject([{ error: { code: 68 } }]);
  });

  it('executes a repeated uuid once', () => {
    register.addRequest('first', [SALE]);
    register.addRequest('first', [SALE]);

    expect(register.listDocuments()).toHaveLength(1);
  });
});
