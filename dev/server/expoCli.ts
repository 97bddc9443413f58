import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const DEV_DIRECTORY = path.dirname(require.resolve('@domkrat/dev/package.json'));

/** Runs Expo CLI, which bundles the browser preview with Metro. */
export function spawnExpoCli(
  cliArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Stops the CLI from downloading React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...environment,
    },
  });
}
