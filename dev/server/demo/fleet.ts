import { randomUUID } from 'node:crypto';
import type { WriteContext } from '@domkrat/server/context';
import { createClient } from '@domkrat/server/modules/clients/clientWrites';
import { createVehicles } from '@domkrat/server/modules/clients/vehicleWrites';
import { issueDispatcherLink } from '@domkrat/server/modules/orderLinks/dispatcherLinks';
import { range } from 'es-toolkit';

export const FLEET_CLIENT_ID = randomUUID();

export const FLEET_VEHICLES = range(10).map((index) => ({
  id: randomUUID(),
  client_id: FLEET_CLIENT_ID,
  plate: `Т${301 + index * 7}АХ790`,
  ...(index % 3 === 0 ? { make: 'Skoda', model: 'Rapid' } : { make: 'Kia', model: 'Rio' }),
  year: 2020 + (index % 3),
  mileage: 118_400 + index * 9350,
}));

/** Creates a company with ten cars and a dispatcher's page. */
export async function createFleet(context: WriteContext): Promise<void> {
  await createClient(context, {
    id: FLEET_CLIENT_ID,
    kind: 'company',
    name: 'ООО «Такси Плюс»',
    tax_id: '5047004049',
    kpp: '504701001',
    address: '141400, Химки, ул. Заводская, 12, офис 4',
    phone: '+79165550142',
    extra_phones: ['+74955550117'],
    payment_term_days: 14,
    service_discount_pct: 5,
    notes: 'Диспетчер Ольга. Городской номер — бухгалтерия',
  });
  await createVehicles(context, FLEET_VEHICLES);
  await issueDispatcherLink(context, FLEET_CLIENT_ID);
}
