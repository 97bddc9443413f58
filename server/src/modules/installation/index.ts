import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import type { ServerModule } from '../../serverModule';
import { detectRestore } from './detectRestore';
import { replaceSecretKey } from './secretKey';

export const installationModule: ServerModule = {
  // A running server reconnects to a database that was restored meanwhile.
  periodicTasks: [{ name: 'detect_restore', intervalMs: MINUTE_MS, run: detectRestore }],
  cliCommands: [
    defineCliCommand({
      name: 'replace-secret-key',
      description: 'Adopt SECRET_KEY in place of a lost key, and delete the settings it encrypted',
      flags: {},
      optionsSchema: z.object({}),
      acceptsNewSecretKey: true,
      run: replaceSecretKey,
    }),
  ],
};
