import { sumBy } from 'es-toolkit';
import { formatNumericDate } from '../common/dateFormat';
import { convertToRoubles } from '../common/money';
import { VAT_RATES, type VatRate } from '../organisations/schemas';
import { calculateIncludedVat, formatVatRate } from '../organisations/taxes';
import type { Invoice, InvoiceLine, InvoiceSeller } from './schemas';

type PayableInvoice = Pick<Invoice, 'number' | 'date' | 'total' | 'seller'> & {
  lines: readonly Pick<InvoiceLine, 'vat_rate' | 'amount'>[];
};

export function hasBankDetails({ bank_name, bank_bic, bank_account }: InvoiceSeller): boolean {
  return [bank_name, bank_bic, bank_account].every(Boolean);
}

export function getLegalName({
  legal_name,
  name,
}: Pick<InvoiceSeller, 'legal_name' | 'name'>): string {
  return legal_name || name;
}

/** VAT is rounded for each order, so the invoice equals the sum of its acts. */
export function listVatAmounts(
  lines: PayableInvoice['lines'],
): { vatRate: VatRate; amount: number }[] {
  return VAT_RATES.map((vatRate) => ({
    vatRate,
    amount: sumBy(lines, (line) =>
      line.vat_rate === vatRate ? calculateIncludedVat(line.amount, vatRate) : 0,
    ),
  })).filter(({ amount }) => amount > 0);
}

export function formatPaymentPurpose({ number, date, lines }: PayableInvoice): string {
  const vatTexts = listVatAmounts(lines).map(
    ({ vatRate, amount }) =>
      `${formatVatRate(vatRate)} - ${convertToRoubles(amount).toFixed(2)} руб.`,
  );
  const vatText = vatTexts.length > 0 ? `В том числе ${vatTexts.join(', ')}` : 'Без НДС';

  return `Оплата по счету № ${number} от ${formatNumericDate(date)}. ${vatText}`;
}

/** Returns the text of a GOST R 56042-2014 code, which fills in a transfer in a bank's app. */
export function buildPaymentQrText(invoice: PayableInvoice): string {
  const { seller } = invoice;
  const fields: [key: string, value: string, maxLength: number][] = [
    ['Name', getLegalName(seller), 160],
    ['PersonalAcc', seller.bank_account, 20],
    ['BankName', seller.bank_name, 45],
    ['BIC', seller.bank_bic, 9],
    ['CorrespAcc', seller.correspondent_account || '0', 20],
    ['KPP', seller.kpp, 9],
    ['PayeeINN', seller.tax_id, 12],
    ['Purpose', formatPaymentPurpose(invoice), 210],
    ['Sum', String(invoice.total), 18],
  ];

  // The format has no escaping, so a value cannot contain the separator.
  const pairs = fields
    .filter(([, value]) => value !== '')
    .map(([key, value, maxLength]) => `${key}=${value.replaceAll('|', ' ').slice(0, maxLength)}`);
  return ['ST00012', ...pairs].join('|');
}

/** Returns the filled fields that a payer copies into a payment order. */
export function listPaymentDetails(invoice: PayableInvoice): [label: string, value: string][] {
  const { seller } = invoice;

  return Object.entries({
    Получатель: getLegalName(seller),
    ИНН: seller.tax_id,
    КПП: seller.kpp,
    'Расчётный счёт': seller.bank_account,
    Банк: seller.bank_name,
    БИК: seller.bank_bic,
    'Корр. счёт': seller.correspondent_account,
    'Назначение платежа': formatPaymentPurpose(invoice),
  }).filter(([, value]) => value !== '');
}
