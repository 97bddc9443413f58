import { calculateDurationMinutes } from '@domkrat/core/schedule/bookings';
import { and, eq, not } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { buildBookingPagePath } from '../../database/onlineBookingQueries';
import { listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import { onlineBookingSettings } from '../../database/schema/onlineBooking';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';

const TOKEN_PATTERN = /^[\da-f]+$/;

/** Applies to a service whose `labour_hours` is 0. */
const DEFAULT_LABOUR_HOURS = 1;

export interface WorkOption {
  id: string;
  name: string;
  /** 0 hides the price. */
  price: number;
  labour_hours: number;
}

/** The only option that is not a catalogue service. */
export const UNKNOWN_WORK: WorkOption = {
  id: 'unknown',
  name: 'Не знаю, нужен осмотр',
  price: 0,
  labour_hours: DEFAULT_LABOUR_HOURS,
};

export interface BookingPage {
  context: TenantContext;
  path: string;
  workOptions: WorkOption[];
}

export function calculateWorkMinutes(work: readonly WorkOption[]): number {
  return calculateDurationMinutes(
    work.map((option) => option.labour_hours || DEFAULT_LABOUR_HOURS),
  );
}

export async function findBookingPage(
  services: Services,
  token: string,
): Promise<BookingPage | undefined> {
  if (!TOKEN_PATTERN.test(token)) {
    return undefined;
  }

  const { database, clock } = services;
  const [row] = await database
    .select({ organisation: organisations, serviceIds: onlineBookingSettings.service_ids })
    .from(onlineBookingSettings)
    .innerJoin(organisations, eq(organisations.id, onlineBookingSettings.org_id))
    .where(
      and(
        eq(onlineBookingSettings.token, token),
        onlineBookingSettings.is_enabled,
        not(organisations.suspended),
      ),
    );
  if (!row) {
    return undefined;
  }

  const context = {
    services,
    database,
    organisation: row.organisation,
    now: clock.now().toISOString(),
  };
  const offeredServices = (await listRowsByIds(context, catalogueServices, row.serviceIds))
    .filter((service) => !service.archived)
    .sort((first, second) => first.name.localeCompare(second.name, 'ru'));

  return {
    context,
    path: buildBookingPagePath(token),
    workOptions: [...offeredServices, UNKNOWN_WORK],
  };
}
