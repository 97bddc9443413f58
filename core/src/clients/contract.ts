import { clientSchema, vehicleSchema } from './schemas';

export type ClientResponseCode =
  'duplicate_phone' | 'duplicate_plate' | 'unusual_vin' | 'mileage_decreased';

export const clientSyncedTables = { clients: clientSchema, vehicles: vehicleSchema };
