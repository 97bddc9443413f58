import type { Page } from '@playwright/test';

/** Records a playable WebM video of a few frames from a canvas. */
export async function recordTestVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const minChunkCount = 4;
    const canvas = document.createElement('canvas');
    const drawingContext = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks = [];
    recorder.ondataavailable = ({ data }) => data.size > 0 && chunks.push(data);

    recorder.start(100);
    for (let hue = 0; chunks.length < minChunkCount; hue++) {
      drawingContext.fillStyle = `hsl(${hue} 60% 40%)`;
      drawingContext.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((resolve) => {
      recorder.onstop = resolve;
      recorder.stop();
    });

    return Array.from(new Uint8Array(await new Blob(chunks).arrayBuffer()));
  });

  return Buffer.from(bytes);
}
