import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the number in E.164 with Russia as the default region, or null when it is invalid. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: 'RU',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number, a Russian one as `+7 900 123-45-67`. */
export function formatPhone(phone: string): string {
  if (phone.startsWith('+7')) {
    return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
  }
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
