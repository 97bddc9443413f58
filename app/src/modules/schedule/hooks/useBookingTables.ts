import { useTable } from '../../../sync/useCache';
import type { BookingTables } from '../model/describeBooking';

/** Subscribes to the tables that `describeBooking` reads. */
export function useBookingTables(): BookingTables {
  return {
    clients: useTable('clients'),
    vehicles: useTable('vehicles'),
    work_orders: useTable('work_orders'),
    services: useTable('services'),
  };
}
