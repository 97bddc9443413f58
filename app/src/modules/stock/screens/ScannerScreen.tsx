import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, ScrollContent, Section, StackScreen, Text } from '../../../ui';
import { ItemRow } from '../components/ItemRow';
import { ItemScanner } from '../components/ItemScanner';
import { useScanHistory } from '../hooks/useScanHistory';

export function ScannerScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const canEdit = useHasPermission('stock.edit');
  const { scannedItems, recordScan } = useScanHistory();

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
