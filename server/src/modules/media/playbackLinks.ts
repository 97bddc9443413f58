// A player requests ranges for longer than an access token lasts, so a video has its own token.
import { addMilliseconds, HOUR_MS } from '@domkrat/core/common/localTime';
import type { PlaybackLink } from '@domkrat/core/media/schemas';
import { and } from 'drizzle-orm';
import { z } from 'zod';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchReference, matchRow } from '../../database/conditions';
import { loadTenantContext } from '../../database/organisationQueries';
import { getRowById } from '../../database/rowsById';
import { deviceSessions } from '../../database/schema/auth';
import { employees } from '../../database/schema/employees';
import { mediaFiles } from '../../database/schema/media';
import { decryptText, encryptText } from '../../encryption';
import { AuthenticationError } from '../../errors';
import { assertOrganisationActive } from '../../http/authenticateRequest';
import type { Services } from '../../services';

const LINK_LIFETIME_MS = 2 * HOUR_MS;

const claimsSchema = z.object({
  org_id: z.string(),
  session_id: z.string(),
  media_id: z.string(),
  expires_at: z.string(),
});
type PlaybackClaims = z.output<typeof claimsSchema>;

export async function createPlaybackLink(
  context: EmployeeContext,
  id: string,
): Promise<PlaybackLink> {
  const file = await getRowById(context, mediaFiles, id);
  const claims: PlaybackClaims = {
    org_id: file.org_id,
    session_id: context.sessionId,
    media_id: file.id,
    expires_at: addMilliseconds(context.now, LINK_LIFETIME_MS),
  };
  const token = encryptText(JSON.stringify(claims), context.services.settings.secretKey);

  return {
    path: `/media/${file.id}/stream?token=${encodeURIComponent(token)}`,
    expires_at: claims.expires_at,
  };
}

function decryptClaims(services: Services, token: string): PlaybackClaims | undefined {
  try {
    return claimsSchema.parse(JSON.parse(decryptText(token, services.settings.secretKey)));
  } catch {
    return undefined;
  }
}

/** The token stops working when the device that requested it is signed out. */
export async function authenticatePlayback(
  services: Services,
  id: string,
  token: string,
): Promise<TenantContext> {
  const claims = decryptClaims(services, token);
  if (claims?.media_id !== id || claims.expires_at <= services.clock.now().toISOString()) {
    throw new AuthenticationError('unauthenticated', 'The playback token is invalid or expired');
  }

  const context = await loadTenantContext(services, claims.org_id);
  assertOrganisationActive(context.organisation);

  const [session] = await context.database
    .select({ id: deviceSessions.id })
    .from(deviceSessions)
    .innerJoin(employees, matchReference(deviceSessions, deviceSessions.employee_id, employees))
    .where(and(matchRow(context, deviceSessions, claims.session_id), employees.active));
  if (!session) {
    throw new AuthenticationError('unauthenticated', 'The session of the playback token has ended');
  }
  return context;
}
