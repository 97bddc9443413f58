import { formatPhone } from '@domkrat/core/common/phone';
import type { TenantContext } from '../../context';
import { findBookingUrl } from '../../database/onlineBookingQueries';

/** The value of `booking_method`. It is never empty, because WhatsApp rejects an empty parameter. */
export async function describeBookingMethod(context: TenantContext): Promise<string> {
  const url = await findBookingUrl(context);
  if (url) {
    return `онлайн: ${url}`;
  }

  const { phone } = context.organisation;
  return phone ? `по телефону ${formatPhone(phone)}.` : 'по телефону.';
}
