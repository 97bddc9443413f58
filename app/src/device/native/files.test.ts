import { downloadFile, exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { files } from './files';
import { deleteExpiredFiles } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/private/tmp/',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: async () => ({ size: 100 }),
  unlink: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/output.pdf' })),
}));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const photo = { uri: 'file:///tmp/1.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', size: 100 };
const download = {
  url: 'https://api.example.com/export',
  headers: {},
  name: 'a.csv',
  mimeType: 'text/csv',
};

beforeEach(() => jest.clearAllMocks());

describe('resizePhoto on iOS', () => {
  it.each([
    { width: 3000, height: 4000, expectedSize: [1200, 1600] },
    { width: 800, height: 600, expectedSize: [800, 600] },
  ])('fits $width x $height into maxSide 1600', async ({ width, height, expectedSize }) => {
    const resizeAsync = jest.fn(async () => ({
      saveToTemporaryFileAsync: async () => '/tmp/2.jpg',
    }));
    jest.mocked(Images.loadFromFileAsync).mockResolvedValueOnce({ width, height, resizeAsync });

    await files.resizePhoto(photo, 1600);

    expect(resizeAsync).toHaveBeenCalledWith(...expectedSize);
  });
});

describe('createPdf', () => {
  it('returns an encoded URI without path separators in the file name', async () => {
    const { uri } = await files.createPdf('<p></p>', 'Act 1/2.pdf');

    expect(uri).toBe('file:///cache/shared/uuid/Act%201-2.pdf');
  });

  it('passes the page margins in points and no shouldPrintBackgrounds', async () => {
    await files.createPdf('<p></p>', '1.pdf');

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p></p>',
      width: 595,
      height: 842,
      paddingTop: expect.closeTo(34, 1),
      paddingRight: expect.closeTo(34, 1),
      paddingBottom: expect.closeTo(34, 1),
      paddingLeft: expect.closeTo(51, 1),
      bgColor: expect.stringMatching(/^#ffffff$/i),
    });
  });

  it('runs one conversion at a time', async () => {
    const events = [];
    const convertMarkup = async ({ html }) => {
      events.push(`start ${html}`);
      await new Promise(setImmediate);
      events.push(`end ${html}`);
      return { filePath: '/tmp/output.pdf' };
    };
    jest
      .mocked(generatePDF)
      .mockImplementationOnce(convertMarkup)
      .mockImplementationOnce(convertMarkup);

    await Promise.all([files.createPdf('1', '1.pdf'), files.createPdf('2', '2.pdf')]);

    expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  it('converts again after a failure', async () => {
    jest.mocked(generatePDF).mockRejectedValueOnce(new Error('Conversion failed'));

    await expect(files.createPdf('1', '1.pdf')).rejects.toThrow('Conversion failed');
    await expect(files.createPdf('2', '2.pdf')).resolves.toMatchObject({ name: '2.pdf' });
  });
});

describe('persistent files', () => {
  it('stores a copy in the documents directory', async () => {
    expect((await files.persistFile(photo)).uri).toBe(
      'file:///documents/pending-uploads/uuid-photo.jpg',
    );
  });

  it('uploads from the current directory after an update has moved it', async () => {
    const formData = { append: jest.fn() };

    await files.appendToFormData(formData, 'file', {
      ...photo,
      uri: 'file:///old/pending-uploads/1.jpg',
    });

    expect(formData.append).toHaveBeenCalledWith('file', {
      uri: 'file:///documents/pending-uploads/1.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects the upload of a missing file', async () => {
    jest.mocked(exists).mockResolvedValueOnce(false);

    await expect(files.appendToFormData(new FormData(), 'file', photo)).rejects.toThrow(
      'does not exist',
    );
  });

  it('deletes a capture in the temporary directory', async () => {
    await files.deleteFile(photo);

    expect(unlink).toHaveBeenCalledWith('/tmp/1.jpg');
  });

  it("does not delete the gallery's original", async () => {
    await files.deleteFile({ ...photo, uri: 'file:///storage/emulated/0/DCIM/1.jpg' });

    expect(unlink).not.toHaveBeenCalled();
  });

  it('ignores the deletion of a missing file', async () => {
    jest.mocked(exists).mockResolvedValueOnce(false);

    await files.deleteFile(photo);

    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  it('rejects a response with an error status', async () => {
    jest
      .mocked(downloadFile)
      .mockReturnValueOnce({ promise: Promise.resolve({ statusCode: 403 }) });

    await expect(files.downloadFile(download)).rejects.toThrow('status 403');
  });

  it('reports an interruption that iOS could resume as network_failure', async () => {
    jest.mocked(downloadFile).mockImplementationOnce(({ resumable }) => {
      resumable({ jobId: 1 });
      return { promise: new Promise(() => {}) };
    });

    await expect(files.downloadFile(download)).rejects.toMatchObject({ code: 'network_failure' });
  });

  it('reports a connection error as network_failure', async () => {
    jest
      .mocked(downloadFile)
      .mockImplementationOnce(() => ({ promise: Promise.reject(new Error('Timeout')) }));

    await expect(files.downloadFile(download)).rejects.toMatchObject({ code: 'network_failure' });
  });
});

describe('shareFiles', () => {
  it('shares one file as url and type', async () => {
    await files.shareFiles([photo]);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///tmp/1.jpg',
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });

  it('shares several files as urls', async () => {
    await files.shareFiles([photo, { ...photo, uri: 'file:///tmp/2.jpg' }]);

    expect(Share.open).toHaveBeenCalledWith({
      urls: ['file:///tmp/1.jpg', 'file:///tmp/2.jpg'],
      failOnCancel: false,
    });
  });
});

describe('deleteExpiredFiles', () => {
  it('deletes only shared and picked files older than a day', async () => {
    const entriesByDirectory = {
      '/cache/shared': [
        { name: 'old', path: '/cache/shared/old', mtime: new Date(0) },
        { name: 'new', path: '/cache/shared/new', mtime: new Date() },
      ],
      '/private/tmp/': [
        { name: 'rn_image_picker_lib_temp_1.mp4', path: '/tmp/video', mtime: new Date(0) },
        { name: 'image_cache', path: '/tmp/image_cache', mtime: new Date(0) },
      ],
    };
    jest.mocked(readDir).mockImplementation(async (directory) => entriesByDirectory[directory]);

    await deleteExpiredFiles();

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/shared/old'], ['/tmp/video']]);
  });
});
