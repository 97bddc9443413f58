import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import type { Item } from '@domkrat/core/stock/schemas';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission } from '../../../sync/useCache';
import { Button, ListCard, ListRow, Row, Section, Sheet, Text } from '../../../ui';
import { useSetOpenContainer } from '../hooks/useItemWrites';
import { useMarkingCodeCheck } from '../hooks/useMarkingCodeCheck';
import type { Scan } from '../model/barcodes';
import { BarcodeScanner } from './BarcodeScanner';
import { RefusedCodeNotice } from './RefusedCodeNotice';
import { signalScan } from './signalScan';

function ContainerScannerSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const checkCode = useMarkingCodeCheck();
  const setOpenContainer = useSetOpenContainer();
  const [refusal, setRefusal] = useState<string | null>(null);

  async function openContainer({ markingCode }: Scan): Promise<void> {
    const message = checkCode({ item, unit: item.unit }, markingCode ?? '');
    setRefusal(message);

    if (message === null && (await setOpenContainer({ id: item.id, marking_code: markingCode }))) {
      signalScan(item.name);
      onClose();
    }
  }

  return (
    <Sheet title="Код новой тары" onClose={onClose}>
      <Text color="secondary">Наведите камеру на квадратный код на бочке или канистре.</Text>
      <BarcodeScanner onScan={(scan) => void openContainer(scan)} />
      <RefusedCodeNotice message={refusal} />
    </Sheet>
  );
}

/** The container from which a marked item is sold by measure. Renders nothing for any other item. */
export function OpenContainerSection({ item }: { item: Item }): ReactNode {
  const canEdit = useHasPermission(['stock.edit', 'orders.edit', 'till.operate']);
  const setOpenContainer = useSetOpenContainer();
  const [isScanning, setIsScanning] = useState(false);
  const { id, open_container_code: code } = item;
  if (!item.is_marked || !isMeasuredUnit(item.unit)) {
    return null;
  }

  async function closeContainer(): Promise<void> {
    if (await setOpenContainer({ id, marking_code: null })) {
      showToast('success', 'Код тары снят', undefined, {
        label: 'Отменить',
        onPress: () => void setOpenContainer({ id, marking_code: code }),
      });
    }
  }

  return (
    <Section title="Открытая тара">
      <ListCard>
        <ListRow
          icon={QrCodeIcon}
          iconTone={code ? 'success' : 'warning'}
          title={code ? `Код ${getMarkingSerial(code)}` : 'Тара не открыта'}
          subtitle={
            code
              ? 'Он попадает в чек при каждой продаже'
              : 'Без кода бочки товар нельзя продать на розлив'
          }
        />
      </ListCard>
      {canEdit && (
        <Row>
          <Button
            fill
            label="Открыть новую"
            variant="outlined"
            size="small"
            onPress={() => setIsScanning(true)}
          />
          {code !== null && (
            <Button
              fill
              label="Закончилась"
              variant="outlined"
              size="small"
              onPress={closeContainer}
            />
          )}
        </Row>
      )}
      {isScanning && <ContainerScannerSheet item={item} onClose={() => setIsScanning(false)} />}
    </Section>
  );
}
