// Runs the steps of a release build that need no platform SDK: codegen, Metro and hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { checkBundle } from './checkBundle.mjs';

const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const appDirectory = path.dirname(import.meta.dirname);
// These bundles are only inspected, so the address may be a placeholder.
const environment = { DOMKRAT_API_URL: 'https://api.example.com', ...process.env };

function resolvePackageFile(packageName, ...segments) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function runReactNativeCommand(command, options) {
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

  execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: appDirectory,
    env: environment,
    stdio: 'inherit',
  });
}

function reportFileSize(filePath) {
  const megabytes = (statSync(filePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(appDirectory, filePath)}: ${megabytes} MB`);
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_PATHS)) {
    console.warn(`Skipped bytecode compilation: hermes-compiler has no binary for ${host}`);
    return;
  }

  const hermescPath = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_PATHS[host]);
  const bytecodePath = `${bundlePath}.hbc`;
  // Hermes rejects unsupported code before it optimises, and -O takes eight times as long.
  const flags = ['-O0', '-w', '-emit-binary', '-out', bytecodePath];
  execFileSync(hermescPath, [...flags, bundlePath], { stdio: 'inherit' });
}

rmSync(path.join(appDirectory, 'dist'), { recursive: true, force: true });

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(appDirectory, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCommand('codegen', { platform, outputPath: path.join(outputDirectory, 'codegen') });
  runReactNativeCommand('bundle', {
    platform,
    config: path.join(import.meta.dirname, 'metro.config.js'),
    dev: 'false',
    // Gradle and Xcode also skip minification, because Hermes compiles the bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  reportFileSize(bundlePath);

  checkBundle(bundlePath, platform);
  compileBytecode(bundlePath);
}
