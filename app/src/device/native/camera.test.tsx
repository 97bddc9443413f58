import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('../DeviceContext', () => ({ useDevice: () => ({ recordError: jest.fn() }) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/1.jpg' }) }),
}));

/** Returns the barcodes reported on iOS for one frame that holds `objects`. */
function scanFrame(objects) {
  const onBarcodesDetected = jest.fn();
  render(
    <camera.BarcodeScannerView
      isActive
      isTorchOn={false}
      onBarcodesDetected={onBarcodesDetected}
    />,
  );
  const [{ types, onObjectsScanned }] = jest.mocked(useObjectOutput).mock.lastCall;

  onObjectsScanned(objects.filter(({ type }) => types.includes(type)));
  return onBarcodesDetected.mock.lastCall?.[0];
}

describe('camera', () => {
  it.each([
    { isGranted: true, hasCamera: true, expected: true },
    { isGranted: false, hasCamera: true, expected: false },
    { isGranted: true, hasCamera: false, expected: false },
  ])(
    'resolves requestPermission to $expected with isGranted $isGranted and hasCamera $hasCamera',
    async ({ isGranted, hasCamera, expected }) => {
      jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);
      jest.mocked(getDefaultCameraDevice).mockResolvedValue(hasCamera ? {} : undefined);

      expect(await camera.requestPermission()).toBe(expected);
    },
  );

  it('does not report a frame without a decoded code', () => {
    expect(scanFrame([{ type: 'qr', value: undefined }])).toBeUndefined();
  });

  it('reports an EAN-13 code unchanged', () => {
    expect(scanFrame([{ type: 'ean-13', value: '4601234567893' }])).toEqual(['4601234567893']);
  });

  it('reports a UPC-A code as 12 digits', () => {
    expect(scanFrame([{ type: 'ean-13', value: '0036000291452' }])).toEqual(['036000291452']);
  });

  it('keeps the GS separators of a DataMatrix code and drops its leading FNC1', () => {
    const value = '\u001d0104601234567893215abc\u001d91EE06\u001d92dGVz';

    expect(scanFrame([{ type: 'data-matrix', value }])).toEqual([
      '0104601234567893215abc\u001d91EE06\u001d92dGVz',
    ]);
  });

  it('requests the preview that Android can layer in a sheet', () => {
    jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: true });

    render(<camera.BarcodeScannerView isActive isTorchOn onBarcodesDetected={jest.fn()} />);

    expect(jest.mocked(Camera).mock.lastCall[0].implementationMode).toBe('compatible');
  });

  it('sets no torchMode on a camera without a torch', () => {
    jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: false });

    render(<camera.BarcodeScannerView isActive isTorchOn onBarcodesDetected={jest.fn()} />);

    expect(jest.mocked(Camera).mock.lastCall[0].torchMode).toBeUndefined();
  });

  it('returns a captured photo as a file URI', async () => {
    const ref = createRef();
    render(<camera.PhotoCameraView ref={ref} />);

    expect((await ref.current.capturePhoto()).uri).toBe('file:///tmp/1.jpg');
  });
});
