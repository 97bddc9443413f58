declare const process: { env: Partial<Record<string, string>> };

// End-to-end tests set these keys to point one build of the preview at their own server.
export const apiUrl = localStorage.getItem('apiUrl') ?? process.env.API_URL ?? '';
export const controlUrl = localStorage.getItem('controlUrl') ?? process.env.CONTROL_URL ?? '';
