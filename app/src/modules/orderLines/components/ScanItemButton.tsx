import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Icon, IconButton, PressableView } from '../../../ui';
import { BarcodeScannerSheet } from '../../stock/components/BarcodeScannerSheet';
import { useItemScans } from '../hooks/useItemScans';

const LABEL = 'Сканировать штрихкод';

interface Props {
  orderId: string;
  /** A screen header has round buttons, and a section title has plain ones. */
  isInHeader?: boolean;
}

export function ScanItemButton({ orderId, isInHeader }: Props): ReactNode {
  const scanHandlers = useItemScans(orderId);
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      {isInHeader ? (
        <IconButton icon={BarcodeIcon} label={LABEL} onPress={() => setIsScanning(true)} />
      ) : (
        <PressableView aria-label={LABEL} onPress={() => setIsScanning(true)} style={styles.button}>
          <Icon icon={BarcodeIcon} color="brandText" />
        </PressableView>
      )}
      {isScanning && <BarcodeScannerSheet {...scanHandlers} onClose={() => setIsScanning(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
