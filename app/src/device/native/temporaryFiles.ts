import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** On Android the image picker makes two copies of a video and reports only one. */
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
/** Another app can still be reading a file that was shared with it. */
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;

/** On iOS, `/var` is a link to `/private/var`, and libraries report either. */
function normalizePath(path: string): string {
  return path.replace(/^\/private\//, '/');
}

/** False for the user's original, whose path an Android gallery can return instead of a copy. */
export function isAppFile(path: string): boolean {
  return [CachesDirectoryPath, DocumentDirectoryPath, TemporaryDirectoryPath].some((directory) =>
    normalizePath(path).startsWith(normalizePath(directory)),
  );
}

async function deleteExpiredEntries(directory: string, namePrefix: string): Promise<void> {
  const expiredEntries = (await readDir(directory)).filter(
    ({ name, mtime }) =>
      name.startsWith(namePrefix) && mtime && Date.now() - mtime.getTime() > MAX_FILE_AGE_MS,
  );
  await Promise.all(expiredEntries.map(({ path }) => unlink(path)));
}

/** Deletes shared documents and picked media older than a day. A missing directory is no error. */
export async function deleteExpiredFiles(): Promise<void> {
  await Promise.allSettled([
    deleteExpiredEntries(SHARED_DIRECTORY, ''),
    deleteExpiredEntries(TemporaryDirectoryPath, PICKER_FILE_PREFIX),
  ]);
}
