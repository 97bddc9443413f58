import type { PayEntry } from '@domkrat/core/payroll/schemas';
import { describeRecipientAction, formatBalanceChange } from './payLabels';

describe('describeRecipientAction', () => {
  it('describes the confirmation of a payout for an active employee', () => {
    expect(describeRecipientAction('salary', { name: 'Артём', active: true })).toBe(
      'Артём подтвердит получение в своём телефоне.',
    );
  });

  it('asks for a signature when the recipient of a payout is deactivated', () => {
    expect(describeRecipientAction('salary', { name: 'Артём', active: false })).toBe(
      'Артём не сможет подтвердить выплату: доступ закрыт. Возьмите подпись на расчётном листке.',
    );
  });
});

describe('formatBalanceChange', () => {
  it('shows the unsigned amount of an entry of an unknown type', () => {
    const entry = { type: 'holiday_pay', amount: 80_000 };

    expect(formatBalanceChange(entry as PayEntry)).toBe('800\u00A0₽');
  });
});
