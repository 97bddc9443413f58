import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { ApiError } from '../../api/ApiError';
import { lightColors } from '../../theme';
import type { FileAdapter, FileDownload, LocalFile } from '../deviceAdapters';
import { LEFT_PAGE_MARGIN_MM, PAGE_MARGIN_MM } from '../pageMargins';
import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';
import { resizeImage } from './resizeImage';
import { isAppFile, SHARED_DIRECTORY } from './temporaryFiles';

const JPEG_QUALITY = 80;
const A4_POINTS = { width: 595, height: 842 };
const POINTS_PER_MM = 72 / 25.4;
const IOS_PAGE_MARGINS = {
  paddingTop: PAGE_MARGIN_MM * POINTS_PER_MM,
  paddingRight: PAGE_MARGIN_MM * POINTS_PER_MM,
  paddingBottom: PAGE_MARGIN_MM * POINTS_PER_MM,
  paddingLeft: LEFT_PAGE_MARGIN_MM * POINTS_PER_MM,
};
const PERSISTENT_SUBDIRECTORY = '/pending-uploads/';
const PERSISTENT_DIRECTORY = DocumentDirectoryPath + PERSISTENT_SUBDIRECTORY;

// Android rejects a conversion while another one runs.
const pdfMutex = new Mutex();

async function describeFile(path: string, name: string, mimeType: string): Promise<LocalFile> {
  return { uri: convertPathToUri(path), name, mimeType, size: (await stat(path)).size };
}

/** The share sheet shows the name on disk, and on Android reads only the cache directory. */
async function createShareablePath(name: string): Promise<string> {
  const directory = `${SHARED_DIRECTORY}/${randomUUID()}`;
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

/** iOS moves the app's directories at an update, which invalidates a stored absolute URI. */
function resolveUri({ uri }: LocalFile): string {
  const [, persistentName] = uri.split(PERSISTENT_SUBDIRECTORY);
  return persistentName ? convertPathToUri(PERSISTENT_DIRECTORY) + persistentName : uri;
}

async function printMarkup(markup: string): Promise<string> {
  await pdfMutex.acquire();
  try {
    // `shouldPrintBackgrounds` stays unset: on iOS it calls WebKit off the main thread.
    const { filePath } = await generatePDF({
      html: markup,
      ...A4_POINTS,
      ...IOS_PAGE_MARGINS,
      // The default page on iOS is grey.
      bgColor: lightColors.surface,
    });
    return filePath;
  } finally {
    pdfMutex.release();
  }
}

/** Resolves to the HTTP status. */
function runDownload({ url, headers }: FileDownload, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      // On iOS the library never settles the promise of a download that could be resumed.
      resumable: () => reject(new Error('The connection was interrupted')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const files: FileAdapter = {
  async resizePhoto(file, maxSide) {
    const path = await resizeImage(resolveUri(file), maxSide, JPEG_QUALITY);
    return describeFile(path, 'photo.jpg', 'image/jpeg');
  },

  async createPdf(markup, name) {
    const path = await createShareablePath(name);
    await moveFile(await printMarkup(markup), path);
    return describeFile(path, name, 'application/pdf');
  },

  async persistFile(file) {
    const path = `${PERSISTENT_DIRECTORY}${randomUUID()}-${sanitizeFileName(file.name)}`;
    await mkdir(PERSISTENT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(convertUriToPath(file.uri), path);
    return { ...file, uri: convertPathToUri(path) };
  },

  async deleteFile(file) {
    const path = convertUriToPath(resolveUri(file));
    if (isAppFile(path) && (await exists(path))) await unlink(path);
  },

  async readDataUri(file) {
    const content = await readFile(convertUriToPath(resolveUri(file)), 'base64');
    return `data:${file.mimeType};base64,${content}`;
  },

  async appendToFormData(formData, fieldName, file) {
    const uri = resolveUri(file);
    // React Native reports an unreadable file as a network failure, which would be retried forever.
    if (uri.startsWith('file:') && !(await exists(convertUriToPath(uri)))) {
      throw new Error(`File ${uri} does not exist`);
    }
    formData.append(fieldName, { uri, name: file.name, type: file.mimeType });
  },

  async downloadFile(download) {
    const { url, name, mimeType } = download;
    const path = await createShareablePath(name);

    const statusCode = await runDownload(download, path).catch((error: unknown) => {
      throw new ApiError(0, 'network_failure', `The download of ${url} failed: ${String(error)}`);
    });
    if (statusCode !== 200) {
      throw new Error(`The download of ${url} failed with status ${statusCode}`);
    }
    return describeFile(path, name, mimeType);
  },

  async shareFiles(sharedFiles) {
    const [file, ...otherFiles] = sharedFiles;
    // Android sends `urls` as ACTION_SEND_MULTIPLE, which print services do not accept.
    const content =
      file && otherFiles.length === 0
        ? { url: resolveUri(file), type: file.mimeType }
        : { urls: sharedFiles.map(resolveUri) };

    await Share.open({ ...content, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
