import { randomUUID } from 'node:crypto';
import { addDays } from '@domkrat/core/common/localTime';
import { convertToKopecks } from '@domkrat/core/common/money';
import type { Offer } from '@domkrat/core/recommendations/schemas';
import type { WriteContext } from '@domkrat/server/context';
import { recordImportedOrders } from '@domkrat/server/modules/balances/importedOrders';
import { createService, updateServices } from '@domkrat/server/modules/catalogue/serviceWrites';
import { recordPastVisits } from '@domkrat/server/modules/clients/clientWrites';
import { refreshDueServices } from '@domkrat/server/modules/dueServices/dueServiceWrites';
import { answerRecommendation } from '@domkrat/server/modules/offers/answerRecommendation';
import { createRecommendation } from '@domkrat/server/modules/offers/createRecommendation';
import { updateOrganisation } from '@domkrat/server/modules/organisations/updateOrganisation';
import { getRecommendation } from '@domkrat/server/modules/recommendations/queries';
import { createTyreSet } from '@domkrat/server/modules/tyreStorage/createTyreSet';
import { calculateMileage, ensureClientSaved, generateClient, type DemoClient } from './ClientPool';
import { SERVICES, type DemoService } from './data/services';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';

const STORAGE_DAY_COUNT = 183;
const STORAGE_SERVICE = {
  id: randomUUID(),
  name: 'Хранение шин, сезон',
  price: convertToKopecks(4000),
  labour_hours: 0,
};

interface PastVisit {
  daysAgo: number;
  size: string;
  brand: string;
  declinedService?: DemoService;
}

/** At the demo's daily mileage, an oil change is due after 182 days. */
const PAST_VISITS: PastVisit[] = [
  { daysAgo: 204, size: '225/65 R17', brand: 'Yokohama Geolandar' },
  { daysAgo: 188, size: '185/65 R15', brand: 'Cordiant', declinedService: SERVICES.ballJoint },
  { daysAgo: 176, size: '205/55 R16', brand: 'Ikon Nordman' },
  { daysAgo: 169, size: '215/60 R16', brand: 'Pirelli Cinturato' },
  { daysAgo: 130, size: '195/65 R15', brand: 'Viatti', declinedService: SERVICES.frontPads },
  { daysAgo: 125, size: '235/55 R18', brand: 'Michelin Latitude' },
];

async function saveSettings(context: WriteContext): Promise<void> {
  await updateOrganisation(context, { is_tyre_storage_enabled: true });
  await createService(context, STORAGE_SERVICE);
  await updateServices(context, [
    { id: SERVICES.engineOil.id, changed_fields: { interval_months: 12, interval_km: 10_000 } },
    { id: SERVICES.cabinFilter.id, changed_fields: { interval_months: 12, interval_km: 15_000 } },
    { id: SERVICES.brakeFluid.id, changed_fields: { interval_months: 24 } },
    { id: SERVICES.timingBelt.id, changed_fields: { interval_months: 60, interval_km: 90_000 } },
  ]);
}

function buildServiceLine({ id, name, price }: DemoService): Offer {
  return { kind: 'service', service_id: id, item_id: null, name, price, qty: 1, unit: 'piece' };
}

async function recordVisit(
  context: WriteContext,
  shop: DemoShop,
  client: DemoClient,
  daysAgo: number,
  services: DemoService[],
): Promise<string> {
  const id = randomUUID();
  const date = addDays(shop.today, -daysAgo);

  await recordImportedOrders(context, [
    {
      id,
      client_id: client.id,
      vehicle_id: client.vehicle.id,
      date,
      mileage: calculateMileage(client, getPastTime(shop, daysAgo, 12), shop.now),
      lines: services.map(buildServiceLine),
      import_key: id,
      isPaid: true,
    },
  ]);
  await recordPastVisits(context, [{ id: client.id, date }]);
  return id;
}

/** Adds clients with a due oil change, a stored tyre set or declined urgent work. */
export function scheduleReturnVisits(shop: DemoShop): void {
  scheduleWrite(shop, getPastTime(shop, 210, 10), 'director', saveSettings);

  for (const [index, { daysAgo, declinedService, ...tyres }] of PAST_VISITS.entries()) {
    const client = generateClient(shop.faker);
    const services = [SERVICES.engineOil, SERVICES.cabinFilter, SERVICES.tyres, STORAGE_SERVICE];

    scheduleWrite(shop, getPastTime(shop, daysAgo, 12), 'admin', async (context) => {
      await ensureClientSaved(context, client);
      await recordVisit(context, shop, client, daysAgo + 60, [SERVICES.chassisDiagnostics]);
      const order_id = await recordVisit(context, shop, client, daysAgo, services);
      await refreshDueServices(context, [client.vehicle.id]);

      await createTyreSet(context, {
        ...tyres,
        order_id,
        season: index < 2 ? 'winter' : 'summer',
        tyre_count: 4,
        has_rims: index % 2 === 0,
        tread_depths: [6.5, 6.5, 5, 5.5],
        location: `Ш-${index * 2 + 3}`,
        end_date: addDays(shop.today, STORAGE_DAY_COUNT - daysAgo),
      });

      if (declinedService) {
        const id = await createRecommendation(context, {
          order_id,
          offer: buildServiceLine(declinedService),
          is_urgent: true,
        });
        await answerRecommendation(context, await getRecommendation(context, id), {
          answer: 'declined',
        });
      }
    });
  }
}
