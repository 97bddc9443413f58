import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { NotFoundError } from '../errors';
import type { Services } from '../services';
import { createErrorHandler } from './errorHandler';
import type { Route } from './route';

/** Logs the route's pattern and not the URL, which can hold tokens and search text. */
function createRequestLogger({ logger }: Services, route: Route): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();

    response.once('finish', () => {
      const duration_ms = Math.round(performance.now() - startTime);
      const { method, path } = route;
      logger.info({ method, path, status: response.statusCode, duration_ms }, 'Request finished');
    });
    next();
  };
}

export function createHttpApp(services: Services, routes: Route[]): Express {
  const app = express();
  const jsonParser = express.json({ limit: '1mb' });

  app.set('trust proxy', services.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), compression({ threshold: '8kb' }), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) {
    app[route.method](
      route.path,
      createRequestLogger(services, route),
      ...(route.bodyParsers ?? [jsonParser]),
      (request, response) => route.handle(services, request, response),
    );
  }

  app.use((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(services.logger));

  return app;
}
