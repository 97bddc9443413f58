import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domkrat/core/common/localTime';
import type { WriteContext } from '@domkrat/server/context';
import { createClient } from '@domkrat/server/modules/clients/clientWrites';
import { createVehicle } from '@domkrat/server/modules/clients/vehicleWrites';
import type { Faker } from '@faker-js/faker';
import {
  CLIENT_NOTES,
  FIRST_NAMES,
  PHONE_CODES,
  PLATE_REGIONS,
  SPECIAL_PROFILES,
  VEHICLE_MODELS,
  type ClientProfile,
} from './data/clients';

const PLATE_LETTERS = 'АВЕКМНОРСТУХ';
const MIN_VISIT_INTERVAL_MS = 21 * DAY_MS;
const SPECIAL_PROFILE_INTERVAL = 9;
const DAILY_MILEAGE = 55;

export interface DemoClient {
  id: string;
  name: string;
  phone: string;
  taxId: string | undefined;
  notes: string;
  hasConsent: boolean;
  vehicle: { id: string; plate: string; make: string; model: string; year: number; vin: string };
  /** The odometer reading at the time of seeding. */
  currentMileage: number;
  isSaved: boolean;
}

export function generateClientPhone(faker: Faker): string {
  return `+7${faker.helpers.arrayElement(PHONE_CODES)}${faker.number.int({ min: 1_000_000, max: 9_999_999 })}`;
}

function generatePlate({ string, number, helpers }: Faker): string {
  return [
    string.fromCharacters(PLATE_LETTERS),
    number.int({ min: 101, max: 998 }),
    string.fromCharacters(PLATE_LETTERS, 2),
    helpers.arrayElement(PLATE_REGIONS),
  ].join('');
}

export function generateClient(faker: Faker, profile: ClientProfile = {}): DemoClient {
  const sex = faker.datatype.boolean(0.7) ? 'male' : 'female';
  const [make, model, vinPrefix, minYear, maxYear] =
    VEHICLE_MODELS.find(([, name]) => name === profile.model) ??
    faker.helpers.arrayElement(VEHICLE_MODELS);
  const year = faker.number.int({ min: minYear, max: maxYear });

  return {
    id: randomUUID(),
    name:
      profile.name ??
      `${faker.person.lastName(sex)} ${faker.helpers.arrayElement(FIRST_NAMES[sex])}`,
    phone: generateClientPhone(faker),
    taxId: profile.taxId,
    notes:
      profile.notes ??
      (faker.datatype.boolean(0.15) ? faker.helpers.arrayElement(CLIENT_NOTES) : ''),
    hasConsent: faker.datatype.boolean(0.75),
    vehicle: {
      id: randomUUID(),
      plate: profile.plate ?? generatePlate(faker),
      make,
      model,
      year,
      vin: vinPrefix + faker.string.numeric(9),
    },
    currentMileage: (maxYear - year + 4) * faker.number.int({ min: 11_000, max: 17_000 }),
    isSaved: false,
  };
}

export function calculateMileage(client: DemoClient, at: Date, now: Date): number {
  const dayCount = (now.getTime() - at.getTime()) / DAY_MS;
  return Math.round((client.currentMileage - dayCount * DAILY_MILEAGE) / 10) * 10;
}

/** Creates the client and their vehicle at their first order or booking. */
export async function ensureClientSaved(context: WriteContext, client: DemoClient): Promise<void> {
  if (client.isSaved) {
    return;
  }

  const { id, name, phone, taxId, notes, hasConsent, vehicle } = client;
  await createClient(context, {
    id,
    name,
    kind: taxId ? 'company' : 'person',
    tax_id: taxId,
    phone,
    notes,
    marketing_consent_at: hasConsent ? context.now : null,
  });
  await createVehicle(context, { ...vehicle, client_id: id });
  client.isSaved = true;
}

/** Supplies a mix of new and returning clients. */
export class ClientPool {
  private readonly lastVisitTimes = new Map<DemoClient, number>();

  constructor(private readonly faker: Faker) {}

  pickClient(visitTime: Date): DemoClient {
    const { faker, lastVisitTimes } = this;
    const candidates = [...lastVisitTimes]
      .filter(([, lastVisitTime]) => visitTime.getTime() - lastVisitTime > MIN_VISIT_INTERVAL_MS)
      .map(([candidate]) => candidate);

    const isReturning = candidates.length > 0 && faker.datatype.boolean(0.7);
    const client = isReturning ? faker.helpers.arrayElement(candidates) : this.generateNextClient();
    lastVisitTimes.set(client, visitTime.getTime());
    return client;
  }

  private generateNextClient(): DemoClient {
    const clientIndex = this.lastVisitTimes.size;
    const isSpecial = clientIndex % SPECIAL_PROFILE_INTERVAL === 0;
    const profile = isSpecial ? SPECIAL_PROFILES[clientIndex / SPECIAL_PROFILE_INTERVAL] : {};
    const client = generateClient(this.faker, profile);

    const isDuplicate = [...this.lastVisitTimes.keys()].some(({ name }) => name === client.name);
    return isDuplicate ? this.generateNextClient() : client;
  }
}
