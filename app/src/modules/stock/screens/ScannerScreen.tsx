import type { Item } from '@domkrat/core/stock/schemas';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useState, type ReactNode } from 'react';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { Button, ScrollContent, Section, StackScreen, Text } from '../../../ui';
import { ItemRow } from '../components/ItemRow';
import { ItemScanner } from '../components/ItemScanner';

const MAX_HISTORY_LENGTH = 20;

export function ScannerScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const canEdit = useHasPermission('stock.edit');
  const items = useTable('items');
  const [scannedIds, setScannedIds] = useState<string[]>([]);
  const scannedItems = compact(scannedIds.map((id) => items.get(id)));

  function recordScan({ id }: Item): void {
    setScannedIds((ids) => uniq([id, ...ids]).slice(0, MAX_HISTORY_LENGTH));
  }

  return (
    <StackScreen
      title="Сканер"
      subtitle="Цена и остаток по штрихкоду"
      footer={
        canEdit && (
          <Button
            label="Инвентаризация"
            icon={ListChecksIcon}
            variant="outlined"
            onPress={() => navigation.navigate('Stocktakes')}
          />
        )
      }
    >
      <ScrollContent isRefreshable={false}>
        <ItemScanner isActive={isFocused} onItemScanned={recordScan} />
        {scannedItems.length > 0 ? (
          <Section title="Отсканировано">
            {scannedItems.map((item) => (
              <ItemRow
                key={item.id}
                item={item}
                onPress={() => navigation.navigate('ItemCard', { itemId: item.id })}
              />
            ))}
          </Section>
        ) : (
          <Text color="secondary" align="center">
            Найденные товары появятся здесь.
          </Text>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
