import path from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import { LOOPBACK_HOST } from './loopbackServer';
import { workletsPlugin } from './workletsPlugin';

const DEV_DIRECTORY = path.dirname(import.meta.dirname);
const PUBLIC_DIRECTORY = path.join(DEV_DIRECTORY, 'public');

const LIVE_RELOAD_SCRIPT =
  "new EventSource('/esbuild').addEventListener('change', () => location.reload());";

/** `environment` becomes the bundle's `process.env`. */
function getBuildOptions(mode: 'development' | 'production', environment = {}): BuildOptions {
  return {
    absWorkingDir: DEV_DIRECTORY,
    entryPoints: ['preview/index.tsx'],
    outdir: path.join(PUBLIC_DIRECTORY, 'dist'),
    bundle: true,
    jsx: 'automatic',
    // The standard setup of react-native-web. Only libraries have `.web` files.
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    mainFields: ['browser', 'module', 'main'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    define: {
      // Otherwise Expo's modules connect to Metro, and reload the page when that fails.
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': JSON.stringify({ EXPO_OS: 'web', ...environment }),
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    plugins: [workletsPlugin],
  };
}

/** Builds the preview for production and returns the directory to serve. */
export async function buildPreview(): Promise<string> {
  await build(getBuildOptions('production'));
  return PUBLIC_DIRECTORY;
}

/** Serves a development build until this process exits. A changed source file reloads the page. */
export async function startPreviewServer(
  port: number,
  environment: { API_URL: string; CONTROL_URL: string },
): Promise<void> {
  const buildContext = await context({
    ...getBuildOptions('development', environment),
    write: false,
    sourcemap: true,
    banner: { js: LIVE_RELOAD_SCRIPT },
  });

  await buildContext.watch();
  await buildContext.serve({
    host: LOOPBACK_HOST,
    port,
    servedir: PUBLIC_DIRECTORY,
    fallback: path.join(PUBLIC_DIRECTORY, 'index.html'),
  });
}
