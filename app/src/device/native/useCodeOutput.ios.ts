import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedCode,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would recreate the output at each render.
const CODE_TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  'interleaved-2-of-5',
  'itf-14',
  'data-matrix',
  'qr',
];

/** AVFoundation reports UPC-A as EAN-13 with a leading zero, and Android as its 12 digits. */
function getCodeValue({ type, value = '' }: ScannedCode): string {
  return type === 'ean-13' ? value.replace(/^0/, '') : value;
}

/** Decodes with AVFoundation. ML Kit is not linked on iOS: see react-native.config.js. */
export function useCodeOutput(onScan: (values: string[]) => void): CameraOutput {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: (objects) => onScan(objects.filter(isScannedCode).map(getCodeValue)),
  });
}
