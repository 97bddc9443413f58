import { describe, expect, it } from 'vitest';
import { buildPaymentQrText } from './paymentDetails';

const seller = {
  name: 'Мотор',
  legal_name: 'ООО «Три|кита»',
  tax_id: '1234567894',
  kpp: '',
  registration_number: '',
  address: '',
  phone: null,
  bank_name: 'ПАО Сбербанк',
  bank_bic: '044525225',
  bank_account: '40702810138250123017',
  correspondent_account: '30101810400000000225',
};

describe('buildPaymentQrText', () => {
  it('lists the filled fields in the order of the standard, without a separator in a value', () => {
    const text = buildPaymentQrText({
      seller,
      number: 31,
      date: '2027-01-15',
      total: 105_000,
      lines: [{ vat_rate: 'vat5', amount: 105_000 }],
    });

    expect(text.split('|')).toEqual([
      'ST00012',
      'Name=ООО «Три кита»',
      'PersonalAcc=40702810138250123017',
      'BankName=ПАО Сбербанк',
      'BIC=044525225',
      'CorrespAcc=30101810400000000225',
      'PayeeINN=1234567894',
      'Purpose=Оплата по счету № 31 от 15.01.2027. В том числе НДС 5% - 50.00 руб.',
      'Sum=105000',
    ]);
  });
});
