import { once } from 'node:events';
import path from 'node:path';
import { DEV_DIRECTORY, spawnExpoCli } from '@domkrat/dev/expoCli';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import express from 'express';

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const [exitCode] = await once(
    spawnExpoCli(['export', '--platform', 'web', '--no-minify']),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`expo export failed with exit code ${exitCode}`);
  }

  const outputDirectory = path.join(DEV_DIRECTORY, 'dist');
  const server = await startLoopbackServer(
    express().use(express.static(outputDirectory), (_request, response) =>
      response.sendFile('index.html', { root: outputDirectory }),
    ),
  );
  process.env.PREVIEW_URL = server.url;

  return () => server.stop();
}
