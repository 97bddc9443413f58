import type { Service } from './schemas';

type ServiceDuration = Pick<Service, 'unit' | 'labour_hours'>;

/** True for a service that is priced by the hour and has a standard duration. */
export function isHourlyService({ unit, labour_hours }: ServiceDuration): boolean {
  return unit === 'hour' && labour_hours > 0;
}

/** Returns the `qty` with which a service is added to an order. */
export function getDefaultServiceQty(service: ServiceDuration): number {
  return isHourlyService(service) ? service.labour_hours : 1;
}
