import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { useDevice } from '../DeviceContext';

// A new array would recreate the output at each render.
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

/** Decodes with ML Kit. iOS uses useCodeOutput.ios.ts. */
export function useCodeOutput(onScan: (values: string[]) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => onScan(barcodes.flatMap(({ rawValue }) => rawValue ?? [])),
    onError: useDevice().recordError,
  });
}
