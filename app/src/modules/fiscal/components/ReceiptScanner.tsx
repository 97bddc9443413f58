import { parseReceiptQr, type ReceiptQrFields } from '@domkrat/core/fiscal/receiptQr';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { CORNER_RADII } from '../../../theme';
import { Button, Column, Text } from '../../../ui';

type ScannerState = 'closed' | 'denied' | 'scanning' | 'unrecognised';

const HINTS: Record<ScannerState, string> = {
  closed: 'Или перепишите данные с чека',
  denied: 'Нет доступа к камере. Перепишите данные с чека',
  scanning: 'Наведите камеру на QR-код внизу чека',
  unrecognised: 'Это не QR-код кассового чека',
};

export function ReceiptScanner({
  onScanned,
}: {
  onScanned: (fields: ReceiptQrFields) => void;
}): ReactNode {
  const { camera } = useDevice();
  const [state, setState] = useState<ScannerState>('closed');
  const isCameraOpen = state === 'scanning' || state === 'unrecognised';
  const hasProblem = state === 'denied' || state === 'unrecognised';

  const handleBarcodes = useCallback(
    (barcodes: string[]) => {
      const fields = barcodes.map(parseReceiptQr).find((result) => result !== null);
      setState(fields ? 'closed' : 'unrecognised');
      if (fields) {
        onScanned(fields);
      }
    },
    [onScanned],
  );

  async function openCamera(): Promise<void> {
    setState((await camera.requestPermission()) ? 'scanning' : 'denied');
  }

  return (
    <Column gap={8}>
      {isCameraOpen ? (
        <View style={styles.viewfinder}>
          <camera.BarcodeScannerView
            isActive
            isTorchOn={false}
            onBarcodesDetected={handleBarcodes}
          />
        </View>
      ) : (
        <Button
          label="Сканировать QR-код"
          variant="outlined"
          icon={QrCodeIcon}
          onPress={openCamera}
        />
      )}
      <Text variant="detail" color={hasProblem ? 'error' : 'secondary'} align="center">
        {HINTS[state]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 240, borderRadius: CORNER_RADII.card, overflow: 'hidden' },
});
