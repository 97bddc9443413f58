import type { TenantContext } from '../../context';
import { parseValue } from '../../http/requestInput';
import { runTenantWrite } from '../../writes/runTenantWrite';
import {
  contactRequestSchema,
  eventRequestSchema,
  historyRequestSchema,
  type CallUpdate,
} from './pbxRequests';
import { findClientName } from './queries';
import { recordCall } from './recordCall';

function parseCallUpdate(body: { cmd: string }): CallUpdate | undefined {
  switch (body.cmd) {
    case 'event':
      return parseValue(eventRequestSchema, body, 'body');
    case 'history':
      return parseValue(historyRequestSchema, body, 'body');
    default:
      return undefined;
  }
}

/** Returns the body of the reply. An unknown command is acknowledged and ignored. */
export async function runPbxCommand(
  context: TenantContext,
  body: { cmd: string },
): Promise<{ contact_name?: string }> {
  if (body.cmd === 'contact') {
    const { phone } = parseValue(contactRequestSchema, body, 'body');
    return phone ? { contact_name: await findClientName(context, phone) } : {};
  }

  const update = parseCallUpdate(body);
  if (update) {
    await runTenantWrite(context.services, context.organisation.id, (writeContext) =>
      recordCall(writeContext, update),
    );
  }
  return {};
}
