import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { useState, type ReactNode } from 'react';
import { Button, Row, Sheet, TextField } from '../../../ui';
import { BarcodeScanner } from './BarcodeScanner';

interface Props {
  value: string;
  error?: string;
  onChange: (barcode: string) => void;
}

export function BarcodeField({ value, error, onChange }: Props): ReactNode {
  const [isScanning, setIsScanning] = useState(false);

  function acceptBarcode(barcode: string): void {
    setIsScanning(false);
    onChange(barcode);
  }

  return (
    <Row align="flex-end">
      <TextField
        fill
        label="Штрихкод"
        value={value}
        error={error}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        label="Сканер"
        accessibilityLabel="Сканировать штрихкод"
        icon={BarcodeIcon}
        variant="outlined"
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <Sheet title="Штрихкод товара" onClose={() => setIsScanning(false)}>
          <BarcodeScanner onScan={({ barcode }) => acceptBarcode(barcode)} />
        </Sheet>
      )}
    </Row>
  );
}
