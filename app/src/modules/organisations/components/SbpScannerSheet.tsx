import { sbpLinkSchema } from '@domkrat/core/organisations/settingsSchemas';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { CORNER_RADII, darkColors } from '../../../theme';
import { Notice, Sheet, Text } from '../../../ui';
import { useCameraAccess } from '../../stock/hooks/useCameraAccess';

interface Props {
  /** Called only with a valid SBP link. */
  onScanned: (link: string) => void;
  onClose: () => void;
}

export function SbpScannerSheet({ onScanned, onClose }: Props): ReactNode {
  const { BarcodeScannerView } = useDevice().camera;
  const cameraAccess = useCameraAccess();
  const [scanError, setScanError] = useState<string>();

  function handleFrame(barcodes: string[]): void {
    for (const barcode of barcodes) {
      const result = sbpLinkSchema.safeParse(barcode);
      if (result.success) {
        onScanned(result.data);
        return;
      }
      setScanError(result.error.issues[0]?.message);
    }
  }

  return (
    <Sheet title="QR-код СБП" onClose={onClose}>
      {cameraAccess === 'denied' ? (
        <Notice
          tone="neutral"
          icon={CameraSlashIcon}
          title="Нет доступа к камере"
          message="Вставьте ссылку из личного кабинета банка или разрешите доступ в настройках телефона."
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            {cameraAccess === 'granted' && (
              <BarcodeScannerView isActive isTorchOn={false} onBarcodesDetected={handleFrame} />
            )}
          </View>
          <Text color={scanError ? 'error' : 'secondary'} align="center" aria-live="polite">
            {scanError ?? 'Наведите камеру на табличку с QR-кодом'}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 280,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.figure,
    backgroundColor: darkColors.inset,
  },
});
