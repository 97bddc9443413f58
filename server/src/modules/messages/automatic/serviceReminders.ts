import { formatDayAndMonth } from '@domkrat/core/common/dateFormat';
import { addDays, getDayStart, MINUTE_MS } from '@domkrat/core/common/localTime';
import { REMINDER_LEAD_DAYS } from '@domkrat/core/dueServices/schemas';
import { formatVehicleValue } from '@domkrat/core/messages/placeholderValues';
import { and, asc, between, eq, gte, isNotNull, ne, not, notExists } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { getToday, type TenantContext, type TenantWriteContext } from '../../../context';
import { matchReference } from '../../../database/conditions';
import { listRowsByIds } from '../../../database/rowsById';
import { clients, vehicles } from '../../../database/schema/clients';
import { dueServices } from '../../../database/schema/dueServices';
import { messageLogs } from '../../../database/schema/messages';
import { markServicesReminded } from '../../dueServices/dueServiceWrites';
import { listInvitationDates, listServicesDueBetween } from '../../dueServices/queries';
import { describeBookingMethod } from '../describeBookingMethod';
import { queueMessages, type NewMessage } from '../queueMessage';
import { defineAutomaticMessageTask } from './automaticMessageTask';

const BATCH_SIZE = 100;
/** One message covers every service of the vehicle that is due within this period. */
const COVERED_DAY_COUNT = 30;
const MAX_NAMED_SERVICE_COUNT = 3;

async function listVehicleIdsToRemind(context: TenantContext): Promise<string[]> {
  const today = getToday(context);
  const periodStart = getDayStart(
    addDays(today, -REMINDER_LEAD_DAYS),
    context.organisation.time_zone,
  );

  // A service that is archived and restored has lost its `is_reminded` rows.
  const recentReminders = context.database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchReference(messageLogs, messageLogs.cause_id, vehicles),
        eq(messageLogs.template, 'service_reminder'),
        gte(messageLogs.at, periodStart.toISOString()),
      ),
    );
  const rows = await listInvitationDates(
    context,
    and(
      between(dueServices.due_date, today, addDays(today, REMINDER_LEAD_DAYS)),
      not(dueServices.is_reminded),
      isNotNull(clients.marketing_consent_at),
      ne(clients.messenger, 'none'),
      notExists(recentReminders),
    ),
    { order: [asc(dueServices.due_date)], rowLimit: BATCH_SIZE },
  );

  return uniq(rows.map((row) => row.vehicle_id));
}

function formatServiceNames(services: { name: string }[]): string {
  const text = services
    .slice(0, MAX_NAMED_SERVICE_COUNT)
    .map(({ name }) => `«${name}»`)
    .join(', ');
  return services.length > MAX_NAMED_SERVICE_COUNT ? `${text} и другие работы` : text;
}

async function queueReminders(context: TenantWriteContext, vehicleIds: string[]): Promise<void> {
  const today = getToday(context);
  const coveredServices = await listServicesDueBetween(
    context,
    vehicleIds,
    today,
    addDays(today, COVERED_DAY_COUNT),
  );
  const vehicleRows = await listRowsByIds(context, vehicles, vehicleIds);
  const booking_method = await describeBookingMethod(context);

  const messages = vehicleRows.map((vehicle): NewMessage => {
    const services = coveredServices.filter((service) => service.vehicle_id === vehicle.id);

    return {
      template: 'service_reminder',
      origin: 'automatic',
      client_id: vehicle.client_id,
      cause_id: vehicle.id,
      values: {
        vehicle: formatVehicleValue({ vehicle }) || vehicle.vin,
        due_services: formatServiceNames(services),
        date: formatDayAndMonth(services[0]?.due_date ?? today),
        booking_method,
      },
    };
  });

  await queueMessages(context, messages);
  await markServicesReminded(
    context,
    coveredServices.map((service) => service.id),
  );
}

export const serviceReminderTask = defineAutomaticMessageTask({
  template: 'service_reminder',
  intervalMs: 5 * MINUTE_MS,
  listDueSubjects: listVehicleIdsToRemind,
  queueSubjectMessages: queueReminders,
});
