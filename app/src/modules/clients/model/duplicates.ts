import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';

type Taxpayer = Pick<Client, 'tax_id' | 'kpp'>;

/** The branches of one company share `tax_id` and differ in `kpp`. */
export function isSameTaxpayer(first: Taxpayer, second: Taxpayer): boolean {
  return (
    first.tax_id !== '' &&
    first.tax_id === second.tax_id &&
    (first.kpp === second.kpp || first.kpp === '' || second.kpp === '')
  );
}

/** Returns another client with one of the same phones or the same INN. */
export function findDuplicateClient(
  clients: readonly Client[],
  client: Client,
): Client | undefined {
  const phones = listClientPhones(client);

  return clients.find(
    (other) =>
      other.id !== client.id &&
      (isSameTaxpayer(client, other) ||
        phones.some((phone) => other.phone === phone || other.extra_phones.includes(phone))),
  );
}

/** Returns another vehicle with the same VIN or, when either has none, the same plate. */
export function findDuplicateVehicle(
  vehicles: readonly Vehicle[],
  { id, plate, vin }: Vehicle,
): Vehicle | undefined {
  return vehicles.find(
    (other) =>
      other.id !== id &&
      (vin && other.vin ? other.vin === vin : plate !== '' && other.plate === plate),
  );
}
