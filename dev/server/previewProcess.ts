// The child process of main.ts. The bundler's plugin would otherwise share a thread with the seed.
import { startPreviewServer } from './previewBundler';

const [port, apiUrl = '', controlUrl = ''] = process.argv.slice(2);

process.on('disconnect', () => process.exit());
await startPreviewServer(Number(port), { API_URL: apiUrl, CONTROL_URL: controlUrl });
