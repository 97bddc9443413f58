/** A check digit uses as many trailing weights as there are digits before it. */
const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

const ACCOUNT_WEIGHTS = [7, 1, 3];

const ACCOUNT_FIELDS = ['bank_account', 'correspondent_account'] as const;
type AccountField = (typeof ACCOUNT_FIELDS)[number];

const SBP_LINK_PATTERN = /^https:\/\/qr\.nspk\.ru\/[A-Za-z0-9]{32}(\?[\w=&%.-]*)?$/;

function hasInnCheckDigit(inn: string, digitIndex: number): boolean {
  const weightedSum = INN_WEIGHTS.slice(-digitIndex).reduce(
    (sum, weight, index) => sum + weight * Number(inn[index]),
    0,
  );
  return (weightedSum % 11) % 10 === Number(inn[digitIndex]);
}

/** Checks the INN of a company (10 digits) or a sole trader (12 digits). */
export function isValidInn(inn: string): boolean {
  if (/^\d{10}$/.test(inn)) {
    return hasInnCheckDigit(inn, 9);
  }
  return /^\d{12}$/.test(inn) && hasInnCheckDigit(inn, 10) && hasInnCheckDigit(inn, 11);
}

/** Checks an OGRN (13 digits) or an OGRNIP (15 digits). */
export function isValidOgrn(ogrn: string): boolean {
  if (!/^(\d{13}|\d{15})$/.test(ogrn)) {
    return false;
  }

  const modulus = ogrn.length === 13 ? 11 : 13;
  return (Number(ogrn.slice(0, -1)) % modulus) % 10 === Number(ogrn.slice(-1));
}

function hasAccountKey(prefix: string, account: string): boolean {
  const weightedDigits = Array.from(
    prefix + account,
    (digit, index) => Number(digit) * (ACCOUNT_WEIGHTS[index % 3] ?? 0),
  );

  return /^\d{20}$/.test(account) && weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Returns the filled accounts whose check digit does not match `bank_bic`. */
export function listMismatchedAccounts(
  details: Record<'bank_bic' | AccountField, string>,
): AccountField[] {
  const { bank_bic } = details;
  const prefixes = {
    bank_account: bank_bic.slice(-3),
    correspondent_account: `0${bank_bic.slice(4, 6)}`,
  };

  return ACCOUNT_FIELDS.filter(
    (field) =>
      details[field] !== '' && !(bank_bic !== '' && hasAccountKey(prefixes[field], details[field])),
  );
}

export function isSbpLink(link: string): boolean {
  return SBP_LINK_PATTERN.test(link);
}

/** False for a dynamic link (`type=02`) or a link with a fixed `sum`. */
export function isReusableSbpLink(link: string): boolean {
  return !/[?&](type=02|sum=0*[1-9])/.test(link);
}
