import { compact } from 'es-toolkit';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerViewProps, CameraAdapter, PhotoCamera } from '../deviceAdapters';
import { useDevice } from '../DeviceContext';
import { convertPathToUri } from './filePaths';

// A new array would recreate the scanner output at each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'data-matrix',
  'qr-code',
];

function BarcodeScannerView({
  isActive,
  isTorchOn,
  onBarcodesDetected,
}: BarcodeScannerViewProps): ReactNode {
  const { recordError } = useDevice();
  const cameraDevice = useCameraDevice('back');
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const values = compact(barcodes.map((barcode) => barcode.rawValue));
      if (values.length > 0) onBarcodesDetected(values);
    },
    onError: recordError,
  });

  if (!cameraDevice) return null;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={cameraDevice}
      isActive={isActive}
      outputs={[scannerOutput]}
      torchMode={isActive && cameraDevice.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onError={recordError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PhotoCameraView({ ref }: { ref: Ref<PhotoCamera> }): ReactNode {
  const { recordError } = useDevice();
  const cameraDevice = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      const uri = convertPathToUri(filePath);
      return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', size: null };
    },
  }));

  if (!cameraDevice) return null;

  return (
    <Camera
      device={cameraDevice}
      isActive
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={recordError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraAdapter = {
  async requestPermission() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());

    return isGranted && (await getDefaultCameraDevice('back')) !== undefined;
  },
  BarcodeScannerView,
  PhotoCameraView,
};
