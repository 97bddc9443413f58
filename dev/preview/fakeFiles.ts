import type { FileAdapter, LocalFile, PickerAdapter } from '@domkrat/app/device/deviceAdapters';
import { controlUrl } from './previewSettings';

/** Uses a data URI, which survives a reload like a file on a phone. */
function convertToLocalFile(blob: Blob, name: string): Promise<LocalFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ uri: reader.result as string, name, mimeType: blob.type, size: blob.size });
    reader.onerror = () => reject(new Error(`Cannot read file ${name}`));
    reader.readAsDataURL(blob);
  });
}

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`The file request failed with status ${response.status}`);
  }
  return response.blob();
}

function pickFiles(accept: string, maxCount: number): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });

  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve(Promise.all(files.map((file) => convertToLocalFile(file, file.name))));
    };
    input.click();
  });
}

export function convertCanvasToPhoto(canvas: HTMLCanvasElement): LocalFile {
  return {
    uri: canvas.toDataURL('image/jpeg', 0.8),
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    size: null,
  };
}

export const fakePickers: PickerAdapter = {
  pickPhotos: (maxCount) => pickFiles('image/*', maxCount),
  pickVideo: async () => (await pickFiles('video/*', 1))[0] ?? null,
  pickDocument: async () => (await pickFiles('', 1))[0] ?? null,
  pickSpreadsheet: async () => (await pickFiles('.xlsx,.xls,.csv', 1))[0] ?? null,
};

export const fakeFiles: FileAdapter = {
  async resizePhoto(file, maxSide) {
    const bitmap = await createImageBitmap(await fetchBlob(file.uri));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width * scale,
      height: bitmap.height * scale,
    });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

    return convertCanvasToPhoto(canvas);
  },

  async createPdf(markup, name) {
    const request = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ markup }),
    };
    return convertToLocalFile(await fetchBlob(`${controlUrl}/pdf`, request), name);
  },

  persistFile: (file) => Promise.resolve(file),
  deleteFile: () => Promise.resolve(),
  readDataUri: (file) => Promise.resolve(file.uri),

  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await fetchBlob(file.uri), file.name);
  },

  downloadFile: async ({ url, headers, name }) =>
    convertToLocalFile(await fetchBlob(url, { headers }), name),

  shareFiles(files) {
    for (const file of files) {
      Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
    }
    return Promise.resolve();
  },

  shareText(text) {
    console.info(`Share sheet: ${text}`);
    return Promise.resolve();
  },
};
