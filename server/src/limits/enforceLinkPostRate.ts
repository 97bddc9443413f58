import type { Services } from '../services';

/** Call it after the link is found, so that unknown tokens take no memory. */
export function enforceLinkPostRate(services: Services, token: string): Promise<void> {
  return services.requestLimiter.countRequest('link_posts_per_hour', token);
}
