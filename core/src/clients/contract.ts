import type { ModuleContract } from '../api/moduleContract';
import { clientSchema, vehicleSchema } from './schemas';

export const clientContract = {
  responseCodes: [
    'duplicate_phone',
    'duplicate_plate',
    'unusual_plate',
    'unusual_vin',
    'vehicle_identity_required',
    'mileage_decreased',
    'order_keeps_previous_owner',
    'merge_same_record',
    'contact_limit_reached',
    'link_feedback_denied',
  ],
  syncedTables: { clients: clientSchema, vehicles: vehicleSchema },
} as const satisfies ModuleContract;

export type ClientResponseCode = (typeof clientContract.responseCodes)[number];
