import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import { buildPreview } from '@domkrat/dev/previewBundler';
import express from 'express';

/** Builds and serves the preview. The workers inherit its address in PREVIEW_URL. */
export default async function servePreview() {
  const outputDirectory = await buildPreview();
  const httpApp = express()
    // A test fills localStorage on this page before it starts the app.
    .get('/blank', (_request, response) =>
      response.send('<!doctype html><link rel="icon" href="data:,">'),
    )
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  const server = await startLoopbackServer(httpApp);
  process.env.PREVIEW_URL = server.url;

  return () => server.stop();
}
