import { parseMarkingCode } from '@domkrat/core/marking/markingCode';
import { useRef, useState, type ReactNode } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { Button, ScannerFrame, Sheet, Text, TextField } from '../../../ui';
import { useCodeReplacement } from '../hooks/useCodeReplacement';
import { ReasonSheet } from './ReasonSheet';

const SCANNER_HEIGHT = 220;
const COMMON_REASONS = ['Код не читается', 'Клиент уже уехал', 'Касса не проверяет коды'];

interface Props {
  documentId: string;
  positionName: string;
  code: string;
  onClose: () => void;
}

export function ReplaceCodeSheet({ documentId, positionName, code, onClose }: Props): ReactNode {
  const { camera } = useDevice();
  const { replaceCode, errorMessage, isSending } = useCodeReplacement(documentId, code);
  const [text, setText] = useState('');
  const lastScan = useRef<string>(null);

  async function submitCode(new_marking_code: string): Promise<void> {
    if (await replaceCode({ new_marking_code })) {
      onClose();
    }
  }

  function handleBarcodes(barcodes: string[]): void {
    const scan = barcodes.find((barcode) => parseMarkingCode(barcode));

    if (scan && scan !== lastScan.current && !isSending) {
      lastScan.current = scan;
      setText(scan);
      void submitCode(scan);
    }
  }

  return (
    <Sheet
      title="Новый код маркировки"
      footer={
        <Button
          label="Заменить и пробить чек"
          size="large"
          isLoading={isSending}
          onPress={() => submitCode(text)}
        />
      }
      onClose={onClose}
    >
      <ScannerFrame
        height={SCANNER_HEIGHT}
        deniedMessage="Считайте код внешним сканером в поле ниже."
        hint={
          <Text variant="detail" color="secondary" align="center">
            {`${positionName}: наведите камеру на квадратный код`}
          </Text>
        }
      >
        <camera.BarcodeScannerView isActive isTorchOn={false} onBarcodesDetected={handleBarcodes} />
      </ScannerFrame>
      <TextField
        label="Код со сканера"
        value={text}
        error={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={() => void submitCode(text)}
      />
    </Sheet>
  );
}

export function RemoveCodeSheet({ documentId, positionName, code, onClose }: Props): ReactNode {
  const { replaceCode, errorMessage } = useCodeReplacement(documentId, code);

  return (
    <ReasonSheet
      title="Чек без кода"
      message={`«${positionName}» попадёт в чек без кода маркировки. В «Честном знаке» его придётся оформить вручную.`}
      commonReasons={COMMON_REASONS}
      submitLabel="Пробить без кода"
      errorMessage={errorMessage}
      saveReason={(reason) => replaceCode({ new_marking_code: null, reason })}
      onClose={onClose}
    />
  );
}
