import { MAX_SCAN_LENGTH } from '@domkrat/core/marking/schemas';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { Button, IconButton, Row, ScannerFrame, TextField } from '../../../ui';
import { createScanFilter, parseScan, type Scan } from '../model/barcodes';

interface Props {
  /** Called once for a code held in view, and for each code that is typed. */
  onScan: (scan: Scan) => void;
  /** False stops the camera. */
  isActive?: boolean;
  /** A lower frame without manual entry, for a screen that has its own search. */
  isCompact?: boolean;
}

function Viewfinder({ onScan, isActive = true }: Props): ReactNode {
  const styles = useStyles();
  const { BarcodeScannerView } = useDevice().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [filterNewBarcodes] = useState(createScanFilter);
  const inactiveDurationMs = useRef(0);

  // The filter's clock stops with the camera, so a code that is still in view is not counted again.
  useEffect(() => {
    if (isActive) return undefined;

    const stopTimeMs = Date.now();
    return () => {
      inactiveDurationMs.current += Date.now() - stopTimeMs;
    };
  }, [isActive]);

  function handleFrame(scannedTexts: string[]): void {
    const frameTimeMs = Date.now() - inactiveDurationMs.current;
    filterNewBarcodes(scannedTexts, frameTimeMs).forEach((scan) => onScan(scan));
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

function ManualEntry({ onScan }: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const scan = parseScan(text);

  function submitBarcode(): void {
    if (scan.barcode === '') return;

    setText('');
    onScan(scan);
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
        maxLength={MAX_SCAN_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={styles.submitButton}>
        <Button label="Ввести" isDisabled={scan.barcode === ''} onPress={submitBarcode} />
      </View>
    </Row>
  );
}

/** Scans continuously. Manual entry is all that remains without a camera. */
export function BarcodeScanner(props: Props): ReactNode {
  return (
    <>
      <ScannerFrame
        height={props.isCompact ? 168 : 210}
        deniedMessage={`${props.isCompact ? 'Найдите товар поиском' : 'Введите штрихкод вручную'} или разрешите доступ в настройках телефона.`}
      >
        <Viewfinder {...props} />
      </ScannerFrame>
      {!props.isCompact && <ManualEntry onScan={props.onScan} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  targetFrame: {
    position: 'absolute',
    top: '20%',
    bottom: '20%',
    left: 60,
    right: 60,
    borderRadius: CORNER_RADII.card,
    borderWidth: 2,
    borderColor: colors.onBand,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: 8, bottom: 8 },
  submitButton: { minWidth: 96 },
}));
