import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { resolvePermissions } from '@domkrat/core/employees/permissions';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { EmployeeContext } from '../context';
import { matchReference } from '../database/conditions';
import { definePreparedQuery } from '../database/connection';
import { deviceSessions, sessionTokens } from '../database/schema/auth';
import { employees } from '../database/schema/employees';
import { organisations, type OrganisationRow } from '../database/schema/organisations';
import { hashText } from '../encryption';
import { AuthenticationError, ForbiddenError } from '../errors';
import type { Services } from '../services';

export const ACCESS_TOKEN_LIFETIME_MS = 60 * MINUTE_MS;

const prepareSessionSelect = definePreparedQuery((database) =>
  database
    .select({ sessionId: deviceSessions.id, employee: employees, organisation: organisations })
    .from(sessionTokens)
    .innerJoin(
      deviceSessions,
      matchReference(sessionTokens, sessionTokens.session_id, deviceSessions),
    )
    .innerJoin(employees, matchReference(deviceSessions, deviceSessions.employee_id, employees))
    .innerJoin(organisations, eq(organisations.id, sessionTokens.org_id))
    .where(
      and(
        eq(sessionTokens.access_token_hash, sql.placeholder('tokenHash')),
        gt(sessionTokens.issued_at, sql.placeholder('minIssueTime')),
        employees.active,
      ),
    )
    .prepare('select_session'),
);

export function assertOrganisationActive(organisation: OrganisationRow): void {
  if (organisation.suspended) {
    throw new ForbiddenError(
      'organisation_suspended',
      `Organisation ${organisation.id} is suspended`,
    );
  }
}

function readTokenHash(request: Request): string {
  const accessToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) {
    throw new AuthenticationError(
      'unauthenticated',
      'The Authorization header has no bearer token',
    );
  }
  return hashText(accessToken);
}

/** Counts by the access token, so that a refused request takes no database connection. */
export function enforceSessionRate(services: Services, request: Request): Promise<void> {
  const tokenHash = readTokenHash(request);
  return services.requestLimiter.countRequest('session_requests_per_second', tokenHash);
}

/** Loads the employee on each request, so that deactivation and permission changes apply at once. */
export async function authenticateRequest(
  services: Services,
  request: Request,
  database = services.database,
): Promise<EmployeeContext> {
  const now = services.clock.now().toISOString();
  const [session] = await prepareSessionSelect(database).execute({
    tokenHash: readTokenHash(request),
    minIssueTime: addMilliseconds(now, -ACCESS_TOKEN_LIFETIME_MS),
  });
  if (!session) {
    throw new AuthenticationError('unauthenticated', 'The access token is invalid or expired');
  }
  assertOrganisationActive(session.organisation);

  const permissions = resolvePermissions(session.employee, session.organisation.till_mode);
  return { ...session, services, database, now, permissions };
}
