import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickers } from './pickers';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

describe('media pickers', () => {
  it('returns at most maxCount photos', async () => {
    const assets = [1, 2].map((index) => ({
      uri: `file:///${index}.jpg`,
      fileName: `${index}.jpg`,
      type: 'image/jpeg',
    }));
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    expect(await pickers.pickPhotos(1)).toEqual([
      { uri: 'file:///1.jpg', name: '1.jpg', mimeType: 'image/jpeg', size: null },
    ]);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await pickers.pickVideo()).toBeNull();
  });

  it('rejects when the picker reports an errorCode', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    await expect(pickers.pickPhotos(1)).rejects.toThrow('errorCode permission');
  });
});

describe('pickSpreadsheet', () => {
  it('returns a local copy of the document', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([{ uri: 'content://1', name: 'a.csv', type: 'text/csv', size: 5 }]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', localUri: 'file:///a.csv' }]);

    expect(await pickers.pickSpreadsheet()).toEqual({
      uri: 'file:///a.csv',
      name: 'a.csv',
      mimeType: 'text/csv',
      size: 5,
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickSpreadsheet()).toBeNull();
  });
});
