import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

// @domkrat/core is TypeScript source. The others have hundreds of modules, which slow down the start.
const BUNDLED_DEPENDENCIES = ['@domkrat/core', 'drizzle-orm', 'es-toolkit', 'zod'];

const [outputDirectory = 'dist'] = process.argv.slice(2);
const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', { in: 'src/cli/main.ts', out: 'cli' }, 'src/**/*.child.js'],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !BUNDLED_DEPENDENCIES.includes(name)),
});
