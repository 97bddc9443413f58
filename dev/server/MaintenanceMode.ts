import type { RequestHandler } from 'express';

/** Closes the API while a seed holds the server's clock in the past. */
export class MaintenanceMode {
  isActive = false;

  /** Webhooks pass, because the seed sends them through the emulators. */
  readonly rejectRequests: RequestHandler = (request, response, next) => {
    if (this.isActive && !request.path.startsWith('/webhooks/')) {
      response.status(503).type('text').send('The demo shop is being seeded');
    } else {
      next();
    }
  };

  async runAction(action: () => Promise<void>): Promise<void> {
    this.isActive = true;
    try {
      await action();
    } finally {
      this.isActive = false;
    }
  }
}
