import { getPhoneSuffix, listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Call } from '@domkrat/core/telephony/schemas';
import { compact } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import type { CallRow } from '../../database/schema/telephony';
import { getCall, listCallers } from './queries';

/** Maps each phone of `calls` to the id of its preferred client. */
async function findCallerIds(
  context: EmployeeContext,
  calls: CallRow[],
): Promise<Map<string | null, string>> {
  const callers = await listCallers(context, compact(calls.map((call) => call.phone)));

  // A later entry of a Map replaces an earlier one.
  return new Map(
    callers
      .toReversed()
      .flatMap((client) => listClientPhones(client).map((phone) => [phone, client.id] as const)),
  );
}

function hidePhone(call: CallRow, callerIds: Map<string | null, string>): Call {
  return {
    ...call,
    phone: null,
    phone_suffix: getPhoneSuffix(call.phone),
    client_id: callerIds.get(call.phone),
  };
}

/** Without `clients.view_contacts` the app cannot recognise a caller, so the server does. */
export async function redactCalls(context: EmployeeContext, calls: CallRow[]): Promise<Call[]> {
  if (context.permissions.has('clients.view_contacts')) {
    return calls;
  }

  const callerIds = await findCallerIds(context, calls);
  return calls.map((call) => hidePhone(call, callerIds));
}

export async function getVisibleCall(context: EmployeeContext, id: string): Promise<Call> {
  const call = await getCall(context, id);
  return context.permissions.has('clients.view_contacts')
    ? call
    : hidePhone(call, await findCallerIds(context, [call]));
}
