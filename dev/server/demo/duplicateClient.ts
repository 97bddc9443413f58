import type { WriteContext } from '@domkrat/server/context';
import { createClient } from '@domkrat/server/modules/clients/clientWrites';
import { createVehicle } from '@domkrat/server/modules/clients/vehicleWrites';

const PHONE = '+79165550178';
const VEHICLE = { plate: 'Е417КМ750', make: 'Skoda' };

/** Creates a person and his car twice, so that their cards offer a merge. */
export async function createDuplicateClient(context: WriteContext): Promise<void> {
  const clientId = await createClient(context, { name: 'Тарасов Виктор', phone: PHONE });
  await createVehicle(context, { ...VEHICLE, client_id: clientId, model: 'Rapid', year: 2020 });

  const duplicateId = await createClient(context, { name: 'Тарасов В.', phone: PHONE });
  await createVehicle(context, { ...VEHICLE, client_id: duplicateId, vin: 'XW8AC2NH5LK104417' });
}
