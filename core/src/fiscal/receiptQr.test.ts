import { describe, expect, it } from 'vitest';
import { formatReceiptQr, parseReceiptQr } from './receiptQr';

const QR = 't=20200206T1201&s=15.10&fn=9999078900011722&i=123&fp=0083326683&n=1';
const FIELDS = {
  issued_at: '2020-02-06T12:01',
  amount: 1510,
  fn_number: '9999078900011722',
  document_number: '123',
  fiscal_sign: '0083326683',
  operation_type: 1,
};

describe('parseReceiptQr', () => {
  it('reads every field', () => {
    expect(parseReceiptQr(QR)).toEqual(FIELDS);
  });

  it('accepts a time with seconds', () => {
    expect(parseReceiptQr(QR.replace('T1201', 'T120159'))).toEqual(FIELDS);
  });

  it('removes leading zeros from the document number', () => {
    expect(parseReceiptQr(QR.replace('i=123', 'i=0000000123'))).toEqual(FIELDS);
  });

  it.each(['', '4607001234567', QR.replace('0206', '1306'), QR.replace('15.10', '15.101')])(
    'returns null for "%s"',
    (text) => {
      expect(parseReceiptQr(text)).toBeNull();
    },
  );
});

describe('formatReceiptQr', () => {
  it('writes the format of the tax service', () => {
    expect(formatReceiptQr(FIELDS)).toBe(QR);
  });
});
