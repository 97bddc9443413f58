import { randomUUID } from 'expo-crypto';
import { ApiError } from '../../../api/ApiError';
import { appStorage } from '../../../common/appStorage';
import { createPhotoQueue } from './createPhotoQueue';

const sourceFile = { uri: 'camera', name: 'photo.jpg', mimeType: 'image/jpeg', size: null };
const persistedFile = { ...sourceFile, uri: 'camera/resized/persisted' };
const networkFailure = new ApiError(0, 'network_failure', 'Network Error');
const { signal } = new AbortController();
const uploadPhoto = jest.fn();
const deleteFile = jest.fn();

async function loadQueue(employeeId = 'admin') {
  const queue = createPhotoQueue({
    employeeId,
    storage: appStorage,
    files: {
      resizePhoto: async (file) => ({ ...file, uri: `${file.uri}/resized` }),
      persistFile: async (file) => ({ ...file, uri: `${file.uri}/persisted` }),
      deleteFile,
    },
    generateId: randomUUID,
    uploadPhoto,
    onPhotoRejected: jest.fn(),
  });
  await queue.loadStoredPhotos();
  return queue;
}

async function readStoredStatuses() {
  const { photos } = (await loadQueue()).store.getState();
  return Object.values(photos).map(({ status }) => status);
}

let photoId: string;
beforeEach(async () => {
  uploadPhoto.mockReset();
  deleteFile.mockReset();
  await appStorage.clear();
  photoId = await (await loadQueue()).enqueuePhoto(sourceFile);
});

describe('createPhotoQueue', () => {
  it('uploads the resized copy after a restart', async () => {
    await (await loadQueue()).uploadPendingPhotos(signal);

    expect(uploadPhoto.mock.calls).toEqual([[photoId, persistedFile]]);
  });

  it('deletes the capture and its resized copy when the photo is queued', () => {
    expect(deleteFile.mock.calls.map(([{ uri }]) => uri)).toEqual(['camera', 'camera/resized']);
  });

  it('deletes the local file after the upload', async () => {
    await (await loadQueue()).uploadPendingPhotos(signal);

    expect(deleteFile).toHaveBeenCalledWith(persistedFile);
  });

  it("does not upload another employee's photo", async () => {
    await (await loadQueue('director')).uploadPendingPhotos(signal);

    expect(uploadPhoto).not.toHaveBeenCalled();
  });

  it('uploads once when two runs overlap', async () => {
    const queue = await loadQueue();

    await Promise.all([queue.uploadPendingPhotos(signal), queue.uploadPendingPhotos(signal)]);

    expect(uploadPhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps a photo pending after a network failure and uploads the next', async () => {
    const queue = await loadQueue();
    await queue.enqueuePhoto(sourceFile);
    uploadPhoto.mockRejectedValueOnce(networkFailure);

    await queue.uploadPendingPhotos(signal);

    expect(await readStoredStatuses()).toEqual(['pending']);
  });

  it('keeps a photo pending when the server requires an app update', async () => {
    uploadPhoto.mockRejectedValue(new ApiError(426, 'app_update_required', 'Unsupported version'));

    await (await loadQueue()).uploadPendingPhotos(signal);

    expect(await readStoredStatuses()).toEqual(['pending']);
  });

  it('keeps a photo that the server rejects', async () => {
    uploadPhoto.mockRejectedValue(new ApiError(422, 'unsupported_photo', 'Not an image'));

    await (await loadQueue()).uploadPendingPhotos(signal);

    expect(await readStoredStatuses()).toEqual(['rejected']);
  });
});
