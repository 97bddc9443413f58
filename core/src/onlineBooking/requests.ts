import { sortBy } from 'es-toolkit';
import { listClientPhones } from '../clients/clientFields';
import { compactPlate } from '../clients/plates';
import type { Client, Vehicle } from '../clients/schemas';
import { convertLookalikesToCyrillic } from '../common/lookalikeLetters';
import type { Booking } from '../schedule/schemas';

/** A shorter plate can occur in a model name by chance. */
const MIN_MATCHED_PLATE_LENGTH = 6;

/** False from the request's start, even before the periodic task cancels it. */
export function isOpenRequest(
  { status, start }: Pick<Booking, 'status' | 'start'>,
  nowMs: number,
): boolean {
  return status === 'requested' && Date.parse(start) > nowMs;
}

/** Prefers an active client, then one whose main phone matches, then the oldest. */
export function findClientByPhone<
  Row extends Pick<Client, 'phone' | 'extra_phones' | 'archived' | 'created_at'>,
>(clients: readonly Row[], phone: string): Row | undefined {
  return sortBy(
    clients.filter((client) => listClientPhones(client).includes(phone)),
    [(client) => Number(client.archived), (client) => Number(client.phone !== phone), 'created_at'],
  )[0];
}

function buildPlateKey(text: string): string {
  return convertLookalikesToCyrillic(compactPlate(text));
}

/** Finds the active vehicle whose plate occurs in the visitor's `text`. */
export function findMentionedVehicle<Row extends Pick<Vehicle, 'plate' | 'archived'>>(
  vehicles: readonly Row[],
  text: string,
): Row | undefined {
  return vehicles.find(
    ({ plate, archived }) =>
      !archived &&
      plate.length >= MIN_MATCHED_PLATE_LENGTH &&
      buildPlateKey(text).includes(buildPlateKey(plate)),
  );
}
