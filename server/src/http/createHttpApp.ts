import { SECOND_MS } from '@domkrat/core/common/localTime';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { NotFoundError } from '../errors';
import type { Metrics } from '../metrics';
import type { Services } from '../services';
import { discardUnreadBodies } from './discardUnreadBodies';
import { createErrorHandler } from './errorHandler';
import { requireSupportedAppVersion } from './requireSupportedAppVersion';
import type { Route } from './route';

// Each chunk of output takes a round trip to the thread pool, so a typical response fits in one.
const COMPRESSION_OPTIONS = { threshold: '8kb', chunkSize: 64 * 1024 };

/** Records the route's pattern and not the URL, which can hold tokens and search text. */
function createRequestRecorder(
  { logger }: Services,
  metrics: Metrics,
  route: Route,
): RequestHandler {
  return (_request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();

    response.once('finish', () => {
      const labels = { method: route.method, path: route.path, status: response.statusCode };
      const duration_ms = Math.round(stopTimer(labels) * SECOND_MS);
      logger.info({ ...labels, duration_ms }, 'Request finished');
    });
    next();
  };
}

export function createHttpApp(services: Services, routes: Route[], metrics: Metrics): Express {
  const app = express();

  app.set('trust proxy', services.settings.trustedProxyCount ?? 'loopback');
  app.set('etag', false);
  app.use(discardUnreadBodies(services));
  app.use(helmet(), compression(COMPRESSION_OPTIONS), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) {
    app[route.method](
      route.path,
      createRequestRecorder(services, metrics, route),
      requireSupportedAppVersion,
      (request, response) => route.handle(services, request, response),
    );
  }

  app.use((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(services));

  return app;
}
