import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { limitsSchema } from './limits/limits';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Parses `name=1,other_name=2`. */
function parseLimitOverrides(text: string): unknown {
  const pairs = text
    .split(',')
    .filter(Boolean)
    .map((pair) => pair.trim().split('='));
  return Object.fromEntries(pairs.map(([name = '', value]) => [name, Number(value)]));
}

const configurationSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'expected 64 hex digits: openssl rand -hex 32'),
    MEDIA_DIRECTORY: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    METRICS_PORT: portSchema.optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
    PUSH_WEBHOOK_URL: httpUrlSchema.optional(),
    PUSH_WEBHOOK_SECRET: z.string().min(32).optional(),
    LIMITS: z.string().default('').transform(parseLimitOverrides).pipe(limitsSchema),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((values) => !values.PUSH_WEBHOOK_URL || values.PUSH_WEBHOOK_SECRET, {
    path: ['PUSH_WEBHOOK_SECRET'],
    error: 'required when PUSH_WEBHOOK_URL is set',
  });

export type Configuration = z.output<typeof configurationSchema>;

/** Throws an error that names each missing or invalid variable. An empty one counts as missing. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const values = omitBy(environment, (value) => value === '');
  const result = configurationSchema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });

  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
    throw new Error(`Invalid configuration\n${problems.join('\n')}`);
  }

  return result.data;
}
