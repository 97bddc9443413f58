import { addMilliseconds, HOUR_MS } from '@domkrat/core/common/localTime';
import { generateToken } from '@domkrat/server/encryption';
import { createRequest } from '@domkrat/server/modules/onlineBooking/createRequest';
import {
  listOfferedStarts,
  loadOfferedSchedule,
} from '@domkrat/server/modules/onlineBooking/offeredSlots';
import { saveOnlineBookingSettings } from '@domkrat/server/modules/onlineBooking/saveSettings';
import { SERVICES } from './data/services';
import { scheduleWrite, type DemoShop } from './demoShop';

const OFFERED_SERVICES = [
  SERVICES.engineOil,
  SERVICES.tyres,
  SERVICES.alignment,
  SERVICES.chassisDiagnostics,
];

/** Keeps the request open for a while after seeding. */
const REQUEST_LEAD_MS = 3 * HOUR_MS;

export function scheduleOnlineBooking(shop: DemoShop): void {
  scheduleWrite(shop, shop.now, 'director', async (context) => {
    await saveOnlineBookingSettings(context, {
      is_enabled: true,
      service_ids: OFFERED_SERVICES.map(({ id }) => id),
    });

    const work = [SERVICES.tyres, SERVICES.alignment];
    const earliestStart = addMilliseconds(context.now, REQUEST_LEAD_MS);
    const schedule = await loadOfferedSchedule(context);
    const start = listOfferedStarts(context, schedule, work).find(
      (instant) => instant >= earliestStart,
    );
    if (!start) {
      throw new Error(`The demo schedule has no free slot after ${earliestStart}`);
    }

    const contact = { name: 'Вероника', phone: '+79995550142', vehicle: 'Haval Jolion' };
    // A visitor's write has no author, so the director is notified too.
    await createRequest(
      { ...context, employee: null },
      { ...contact, submission_key: generateToken(), work, start },
      'demo',
    );
  });
}
