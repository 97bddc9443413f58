import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import express from 'express';
import { buildPreview } from './buildPreview';

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const outputDirectory = await buildPreview();
  const server = await startLoopbackServer(
    express().use(express.static(outputDirectory), (_request, response) =>
      response.sendFile('index.html', { root: outputDirectory }),
    ),
  );
  process.env.PREVIEW_URL = server.url;

  return () => server.stop();
}
