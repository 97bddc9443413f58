import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Icon, IconButton, PressableView } from '../../../ui';
import { getItemEntry } from '../../catalogue/model/pickerEntry';
import { BarcodeScannerSheet } from '../../stock/components/BarcodeScannerSheet';
import { useLinePicks } from '../hooks/useLinePicks';

const LABEL = 'Сканировать штрихкод';

interface Props {
  orderId: string;
  /** A screen header has round buttons, and a section title has plain ones. */
  isInHeader?: boolean;
}

export function ScanItemButton({ orderId, isInHeader }: Props): ReactNode {
  const { addEntry } = useLinePicks(orderId);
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
      {isScanning && (
        <BarcodeScannerSheet
          onItemScanned={(item) => addEntry(getItemEntry(item))}
          onClose={() => setIsScanning(false)}
        />
      )}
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
