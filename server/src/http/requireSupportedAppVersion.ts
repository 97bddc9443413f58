import { APP_VERSION_HEADER } from '@domkrat/core/api/appVersion';
import type { NextFunction, Request, Response } from 'express';
import semver from 'semver';
import { RequestError } from '../errors';

/** Raise it in a release whose responses or rules an older app would handle incorrectly. */
const MIN_APP_VERSION = '1.0.0';

/** A request whose header is missing or holds no version number is served. */
export function requireSupportedAppVersion(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const appVersion = semver.coerce(request.get(APP_VERSION_HEADER));

  if (appVersion && semver.lt(appVersion, MIN_APP_VERSION)) {
    throw new RequestError(
      426,
      'app_update_required',
      `${APP_VERSION_HEADER} ${appVersion.version} is below min_version ${MIN_APP_VERSION}`,
      { min_version: MIN_APP_VERSION },
    );
  }
  next();
}
