import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { camera } from './camera';

jest.mock('../DeviceContext', () => ({ useDevice: () => ({ recordError: jest.fn() }) }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/1.jpg' }) }),
}));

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

  it('reports only frames with decoded barcodes', () => {
    const onBarcodesDetected = jest.fn();
    render(
      <camera.BarcodeScannerView
        isActive
        isTorchOn={false}
        onBarcodesDetected={onBarcodesDetected}
      />,
    );
    const [{ onBarcodeScanned }] = jest.mocked(useBarcodeScannerOutput).mock.lastCall;

    onBarcodeScanned([{ rawValue: undefined }]);
    onBarcodeScanned([{ rawValue: '4601234567893' }]);

    expect(onBarcodesDetected.mock.calls).toEqual([[['4601234567893']]]);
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
