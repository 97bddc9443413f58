import { compact, trimStart } from 'es-toolkit';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { BarcodeScannerViewProps, CameraAdapter, PhotoCamera } from '../deviceAdapters';
import { useDevice } from '../DeviceContext';
import { convertPathToUri } from './filePaths';
import { useCodeOutput } from './useCodeOutput';

/** Separates the fields of a marking code. Decoders also report the leading FNC1 symbol as one. */
const GROUP_SEPARATOR = '\u001d';

function BarcodeScannerView({
  isActive,
  isTorchOn,
  onBarcodesDetected,
}: BarcodeScannerViewProps): ReactNode {
  const { recordError } = useDevice();
  const cameraDevice = useCameraDevice('back');
  const scannerOutput = useCodeOutput((values) => {
    const barcodes = compact(values.map((value) => trimStart(value, GROUP_SEPARATOR)));
    if (barcodes.length > 0) onBarcodesDetected(barcodes);
  });

  if (!cameraDevice) return null;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={cameraDevice}
      isActive={isActive}
      outputs={[scannerOutput]}
      // Android's default SurfaceView cannot be layered in a sheet or clipped to rounded corners.
      implementationMode="compatible"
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
      implementationMode="compatible"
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
