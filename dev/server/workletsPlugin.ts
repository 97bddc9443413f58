import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import type { OnLoadArgs, OnLoadResult, Plugin } from 'esbuild';

const APP_SOURCE_PATTERN = /[\\/]app[\\/]src[\\/].*\.tsx?$/;
const WORKLET_USAGE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;

async function compileWorklets({ path }: OnLoadArgs): Promise<OnLoadResult | undefined> {
  const sourceText = await readFile(path, 'utf8');
  if (!WORKLET_USAGE_PATTERN.test(sourceText)) {
    return undefined;
  }

  const output = await transformAsync(sourceText, {
    filename: path,
    cwd: import.meta.dirname,
    configFile: false,
    sourceMaps: 'inline',
    presets: ['@babel/preset-typescript'],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return { contents: output?.code ?? undefined, loader: 'jsx' };
}

/**
 * Runs the Babel plugin that gives Reanimated's hooks their dependencies. Libraries that support
 * the web pass dependency arrays, so only the app's files need it.
 */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup: (build) => build.onLoad({ filter: APP_SOURCE_PATTERN }, compileWorklets),
};
