import { compact, uniq } from 'es-toolkit';
import { listClientPhones } from './clientFields';
import type { Client, ClientFields, Vehicle, VehicleFields } from './schemas';

type ClientValues = Omit<ClientFields, 'marketing_consent_at'> &
  Pick<Client, 'loyalty_points' | 'advance_balance' | 'last_visit_at' | 'archived' | 'created_at'>;

type VehicleValues = VehicleFields & Pick<Vehicle, 'archived'>;

/** Returns the remaining client's values. `target` wins, and `source` fills what it lacks. */
export function combineClients(target: ClientValues, source: ClientValues): ClientValues {
  const [phone = null, ...extra_phones] = uniq([target, source].flatMap(listClientPhones));
  const taxpayer = target.tax_id === '' && source.tax_id !== '' ? source : target;
  const hasChosenMessenger = target.phone !== null || target.messenger !== 'none';

  return {
    kind: taxpayer.kind,
    name: target.name,
    phone,
    extra_phones,
    messenger: hasChosenMessenger ? target.messenger : source.messenger,
    address: target.address || source.address,
    tax_id: taxpayer.tax_id,
    kpp: taxpayer.kpp,
    payment_term_days: target.payment_term_days ?? source.payment_term_days,
    service_discount_pct: target.service_discount_pct || source.service_discount_pct,
    goods_discount_pct: target.goods_discount_pct || source.goods_discount_pct,
    notes: uniq(compact([target.notes, source.notes])).join('\n'),
    loyalty_points: target.loyalty_points + source.loyalty_points,
    advance_balance: target.advance_balance + source.advance_balance,
    last_visit_at: compact([target.last_visit_at, source.last_visit_at]).sort().at(-1) ?? null,
    archived: target.archived && source.archived,
    created_at: source.created_at < target.created_at ? source.created_at : target.created_at,
  };
}

/** Returns the remaining vehicle's values. `target` wins, except that the higher mileage does. */
export function combineVehicles(target: VehicleValues, source: VehicleValues): VehicleValues {
  const { plate, plate_format } = target.plate ? target : source;
  const hasLowerMileage = (target.mileage ?? 0) < (source.mileage ?? 0);

  return {
    plate,
    plate_format,
    make: target.make || source.make,
    model: target.model || source.model,
    year: target.year ?? source.year,
    vin: target.vin || source.vin,
    mileage: hasLowerMileage ? source.mileage : target.mileage,
    archived: target.archived && source.archived,
  };
}
