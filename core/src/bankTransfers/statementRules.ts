import type { LocalDate } from '../common/localTime';

/** «по счёту № 31», «сч. 31», «счет на оплату N31». It skips «счет-фактура» and a bank account. */
const INVOICE_NUMBER_PATTERN =
  /(?:^|[^а-яё/])сч(?:[её]т[а-я]{0,2}|-?т?у)?\.?\s*(?:на оплату\s*)?(?:(?:№|#|no?|номер)\.?\s*)?(\d{1,9})(?!\d)/gi;

/** Companies and sole traders are 405–408, except for the personal accounts. 03 is the treasury. */
const BUSINESS_ACCOUNT_PATTERN = /^(40[5-7]|408(?!17|20)|03)/;

export interface TransferIdentity {
  client_id: string | null;
  date: LocalDate;
  amount: number;
  number: string;
  payer_account: string;
}

export function listInvoiceNumbers(purpose: string): number[] {
  return Array.from(purpose.matchAll(INVOICE_NUMBER_PATTERN), (match) => Number(match[1]));
}

/** False for a person's account and for a bank's own, from which card settlements arrive. */
export function canBeBusinessAccount(account: string): boolean {
  return account === '' || BUSINESS_ACCOUNT_PATTERN.test(account);
}

/** A transfer that was typed in has no `payer_account`, so its client stands for the payer. */
export function hasSamePayer(stored: TransferIdentity, candidate: TransferIdentity): boolean {
  if (stored.payer_account !== '' && candidate.payer_account !== '') {
    return stored.payer_account === candidate.payer_account;
  }
  return candidate.client_id === null
    ? stored.number !== ''
    : stored.client_id === candidate.client_id;
}

/** A bank can pad the number with leading zeros. */
export function hasSameNumber(stored: TransferIdentity, candidate: TransferIdentity): boolean {
  return stored.number.replace(/^0+/, '') === candidate.number.replace(/^0+/, '');
}
