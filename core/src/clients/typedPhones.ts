// Phones inside free text, such as an order's notes.
import { normalizePhone } from '../common/phone';

const MASK = '•••••••';
const MASKED_PHONE_PATTERN = new RegExp(`${MASK}\\d{4}`, 'g');

const SEPARATOR = '[ \\u00a0().‑–-]{0,3}';
const PHONE_SOURCES = [
  `(?:\\+ ?7|[78])(?:${SEPARATOR}\\d){10}`,
  `\\+\\d(?:${SEPARATOR}\\d){9,12}`,
  // Without a prefix, only the grouping tells a mobile phone from an article such as 90915-10003.
  `\\(?9\\d\\d${SEPARATOR}\\d{3}${SEPARATOR}\\d\\d${SEPARATOR}\\d\\d`,
];
const PHONE_PATTERN = new RegExp(
  `(?<![\\da-z]|(?<![а-я])арт(?:икул)?[.: ]{0,3})(?:${PHONE_SOURCES.join('|')})(?![\\da-z])`,
  'gi',
);

function maskPhone(text: string): string {
  return normalizePhone(text) ? MASK + text.replace(/\D/g, '').slice(-4) : text;
}

/** Keeps the last four digits of each phone, as `phone_suffix` does. */
export function maskTypedPhones(text: string): string {
  return text.replace(PHONE_PATTERN, maskPhone);
}

export function listTypedPhones(text: string): string[] {
  return text.match(PHONE_PATTERN) ?? [];
}

function replaceMasks(
  text: string,
  phones: readonly string[],
  formatPhone: (phone: string) => string,
): string {
  const unusedPhones = [...phones];

  return text.replace(MASKED_PHONE_PATTERN, (maskedPhone) => {
    const index = unusedPhones.findIndex((phone) => maskPhone(phone) === maskedPhone);
    const [phone] = index === -1 ? [] : unusedPhones.splice(index, 1);
    return phone ? formatPhone(phone) : maskedPhone;
  });
}

/** Replaces each mask in `editedText` with its phone from `storedText`, or else from `otherPhones`. */
export function restoreTypedPhones(
  editedText: string,
  storedText: string,
  otherPhones: readonly string[] = [],
): string {
  if (!editedText.includes(MASK)) {
    return editedText;
  }

  const phones = [...listTypedPhones(storedText), ...otherPhones];
  const restoredText = replaceMasks(editedText, phones, (phone) => phone);

  // Beside a digit, a Latin letter or «арт.», a phone is masked only if brackets separate it.
  return maskTypedPhones(restoredText) === maskTypedPhones(editedText)
    ? restoredText
    : replaceMasks(editedText, phones, (phone) => `[${phone}]`);
}
