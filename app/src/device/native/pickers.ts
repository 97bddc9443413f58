import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { LocalFile, PickerAdapter } from '../deviceAdapters';
import { sanitizeFileName } from './filePaths';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

async function pickMedia(mediaType: 'photo' | 'video', maxCount: number): Promise<LocalFile[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType,
    selectionLimit: maxCount,
    // iOS converts HEIC and HEVC, which some Android phones cannot show.
    assetRepresentationMode: 'compatible',
    formatAsMp4: true,
  });
  if (errorCode) {
    throw new Error(`The ${mediaType} picker failed with errorCode ${errorCode}`);
  }

  const pickedFiles = assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri
      ? {
          uri,
          name: fileName ?? mediaType,
          mimeType: type ?? UNKNOWN_MIME_TYPE,
          size: fileSize ?? null,
        }
      : [],
  );
  // Android without the system photo picker ignores selectionLimit.
  return pickedFiles.slice(0, maxCount);
}

/** A provider's URI can point to cloud storage and expires, so uploads read a local copy. */
async function copyDocument(document: DocumentPickerResponse): Promise<LocalFile> {
  const name = document.name ?? 'spreadsheet';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }

  const mimeType = document.type ?? UNKNOWN_MIME_TYPE;
  return { uri: copy.localUri, name, mimeType, size: document.size };
}

async function pickFile(fileTypes: string[]): Promise<LocalFile | null> {
  try {
    const [document] = await pick({ type: fileTypes });
    return await copyDocument(document);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const pickers: PickerAdapter = {
  pickPhotos: (maxCount) => pickMedia('photo', maxCount),

  pickVideo: async () => (await pickMedia('video', 1))[0] ?? null,

  pickSpreadsheet: () => pickFile([types.xlsx, types.xls, types.csv].flat()),

  pickDocument: () => pickFile([types.allFiles]),
};
