import { MAX_NAME_LENGTH } from '@domkrat/core/common/fieldSchemas';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { Button, IconButton, Row, ScannerFrame, TextField } from '../../../ui';
import { createScanFilter, extractProductCode } from '../model/barcodes';

interface Props {
  /** Called once for a code held in view, and for each code that is typed. */
  onBarcode: (barcode: string) => void;
  /** False stops the camera. */
  isActive?: boolean;
}

function Viewfinder({ onBarcode, isActive = true }: Props): ReactNode {
  const styles = useStyles();
  const { BarcodeScannerView } = useDevice().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [filterNewBarcodes] = useState(createScanFilter);

  function handleFrame(scannedTexts: string[]): void {
    filterNewBarcodes(scannedTexts, Date.now()).forEach((barcode) => onBarcode(barcode));
  }

  return (
    <>
      <BarcodeScannerView
        isActive={isActive}
        isTorchOn={isTorchOn}
        onBarcodesDetected={handleFrame}
      />
      <View style={styles.targetFrame} />
      <View style={styles.torch}>
        <IconButton
          icon={FlashlightIcon}
          label={isTorchOn ? 'Выключить фонарик' : 'Включить фонарик'}
          tone={isTorchOn ? 'warning' : undefined}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

function ManualEntry({ onBarcode }: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const barcode = extractProductCode(text);

  function submitBarcode(): void {
    if (barcode === '') return;

    setText('');
    onBarcode(barcode);
  }

  return (
    <Row align="flex-end">
      <TextField
        fill
        label="Штрихкод вручную"
        placeholder="Код с упаковки"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitBarcode}
        maxLength={MAX_NAME_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={styles.submitButton}>
        <Button label="Ввести" isDisabled={barcode === ''} onPress={submitBarcode} />
      </View>
    </Row>
  );
}

/** Scans continuously. Manual entry is always available, and is all that remains without a camera. */
export function BarcodeScanner(props: Props): ReactNode {
  return (
    <>
      <ScannerFrame
        height={210}
        deniedMessage="Введите штрихкод вручную или разрешите доступ в настройках телефона."
      >
        <Viewfinder {...props} />
      </ScannerFrame>
      <ManualEntry onBarcode={props.onBarcode} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  targetFrame: {
    position: 'absolute',
    top: 56,
    bottom: 56,
    left: 44,
    right: 44,
    borderRadius: CORNER_RADII.card,
    borderWidth: 2,
    borderColor: colors.onBand,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: 8, bottom: 8 },
  submitButton: { minWidth: 96 },
}));
