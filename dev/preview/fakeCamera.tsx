import type {
  BarcodeScannerViewProps,
  CameraAdapter,
  LocalFile,
  PhotoCamera,
} from '@domkrat/app/device/deviceAdapters';
import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { convertCanvasToPhoto } from './fakeFiles';
import { SAMPLE_CODES } from './sampleCodes';

const FRAME_INTERVAL_MS = 100;

/** Enter holds the typed code in view, where each frame detects it until the text changes. */
function FakeBarcodeScannerView({
  isActive,
  onBarcodesDetected,
}: BarcodeScannerViewProps): ReactNode {
  const [visibleBarcode, setVisibleBarcode] = useState('');

  useEffect(() => {
    if (!isActive || !visibleBarcode) return;

    const timer = setInterval(() => onBarcodesDetected([visibleBarcode]), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, visibleBarcode, onBarcodesDetected]);

  return (
    <View style={styles.viewfinder}>
      <TextInput
        aria-label="Штрихкод перед камерой"
        placeholder="Штрихкод перед камерой"
        onChangeText={() => setVisibleBarcode('')}
        onSubmitEditing={({ nativeEvent }) => setVisibleBarcode(nativeEvent.text)}
        style={styles.barcodeInput}
      />
      <select
        aria-label="Образец кода"
        value=""
        onChange={({ target }) =>
          setVisibleBarcode(SAMPLE_CODES[Number(target.value)]?.generateCode() ?? '')
        }
      >
        <option value="" disabled>
          Образец кода…
        </option>
        {SAMPLE_CODES.map(({ label }, index) => (
          <option key={label} value={index}>
            {label}
          </option>
        ))}
      </select>
    </View>
  );
}

function drawPhoto(): LocalFile {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  if (context) {
    context.fillStyle = `hsl(${Date.now() % 360} 30% 50%)`;
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  return convertCanvasToPhoto(canvas);
}

function FakePhotoCameraView({ ref }: { ref: Ref<PhotoCamera> }): ReactNode {
  useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.resolve(drawPhoto()) }));
  return <View style={styles.viewfinder} />;
}

export const fakeCamera: CameraAdapter = {
  requestPermission: () => Promise.resolve(localStorage.getItem('cameraPermission') !== 'denied'),
  BarcodeScannerView: FakeBarcodeScannerView,
  PhotoCameraView: FakePhotoCameraView,
};

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#22282c',
  },
  barcodeInput: { padding: 12, fontSize: 14, textAlign: 'center', color: 'white' },
});
