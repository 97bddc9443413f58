import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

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
  // @domkrat/core is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@domkrat/core'),
});
