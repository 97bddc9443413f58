import type { z } from 'zod';
import type { Services } from './services';

export interface CliCommand {
  name: string;
  description: string;
  /** Commander flags with their descriptions. */
  flags: Record<string, string>;
  /** Skips the check that SECRET_KEY is the key of the database. */
  acceptsNewSecretKey?: boolean;
  /** Returns the result, which the CLI prints as JSON. */
  run(services: Services, options: unknown): Promise<unknown>;
}

/** `optionsSchema` validates the flags under their camelCase names. */
export function defineCliCommand<Options>(
  declaration: Omit<CliCommand, 'run'> & {
    optionsSchema: z.ZodType<Options>;
    run(services: Services, options: Options): Promise<unknown>;
  },
): CliCommand {
  return {
    ...declaration,
    run(services, options) {
      const result = declaration.optionsSchema.safeParse(options);
      if (!result.success) {
        const flagNames = result.error.issues.map((issue) =>
          String(issue.path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
        );
        throw new Error(`Missing or invalid options: --${flagNames.join(', --')}`);
      }

      return declaration.run(services, result.data);
    },
  };
}
