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

/** Puts the phones of `storedText` back into `editedText`, an edit of its masked form. */
export function restoreTypedPhones(editedText: string, storedText: string): string {
  if (!editedText.includes(MASK)) {
    return editedText;
  }

  const phones: string[] = storedText.match(PHONE_PATTERN) ?? [];
  return editedText.replace(MASKED_PHONE_PATTERN, (maskedPhone) => {
    const index = phones.findIndex((phone) => maskPhone(phone) === maskedPhone);
    const [phone = maskedPhone] = index === -1 ? [] : phones.splice(index, 1);
    return phone;
  });
}
