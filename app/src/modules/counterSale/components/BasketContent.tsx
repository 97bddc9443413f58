import type { Item } from '@domkrat/core/stock/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Card, DraftNotice, ListCard, ScrollContent, SearchField, Text } from '../../../ui';
import { ItemScanner } from '../../stock/components/ItemScanner';
import { ItemSearchResults } from '../../stock/components/ItemSearchResults';
import { useMarkingCodeCheck } from '../../stock/hooks/useMarkingCodeCheck';
import type { BasketEditor } from '../hooks/useBasket';
import { BasketLineSheet } from './BasketLineSheet';
import { BasketRow } from './BasketRow';
import { BuyerSection } from './BuyerSection';
import { ClientPickerSheet } from './ClientPickerSheet';

interface Props {
  basket: BasketEditor;
  /** Stops the camera, which the sheet of missing codes needs for itself. */
  isPaying: boolean;
}

export function BasketContent({ basket, isPaying }: Props): ReactNode {
  const { entries, client_id } = basket.sale;
  const isFocused = useIsFocused();
  const checkCode = useMarkingCodeCheck();
  const [query, setQuery] = useState('');
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const [isChoosingClient, setIsChoosingClient] = useState(false);
  const editedEntry = entries.find(({ item }) => item.id === editedItemId);

  function selectItem(item: Item): void {
    basket.addItem(item, null);
    setQuery('');
    Keyboard.dismiss();
  }

  const basketSection = (
    <>
      {entries.length > 0 ? (
        <ListCard>
          {entries.map((entry) => (
            <BasketRow
              key={entry.item.id}
              entry={entry}
              basket={basket}
              onPress={() => setEditedItemId(entry.item.id)}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="secondary" align="center">
            Наведите камеру на штрихкод или код маркировки либо найдите товар по названию.
          </Text>
        </Card>
      )}
      <BuyerSection
        clientId={client_id}
        onChoose={() => setIsChoosingClient(true)}
        onRemove={() => basket.setClient(null)}
      />
    </>
  );

  return (
    <>
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={basket.draft.offer} />
        {query === '' && (
          <ItemScanner
            isCompact
            isActive={isFocused && !isPaying && !isChoosingClient && !editedEntry}
            checkMarkingCode={(item, code) =>
              checkCode({ item, unit: item.unit, order: basket.marking.order }, code)
            }
            onItemScanned={basket.addItem}
          />
        )}
        <SearchField placeholder="Название или артикул" value={query} onChange={setQuery} />
        {query === '' ? basketSection : <ItemSearchResults query={query} onSelect={selectItem} />}
      </ScrollContent>
      {editedEntry && (
        <BasketLineSheet
          entry={editedEntry}
          basket={basket}
          onClose={() => setEditedItemId(null)}
        />
      )}
      {isChoosingClient && (
        <ClientPickerSheet onSelect={basket.setClient} onClose={() => setIsChoosingClient(false)} />
      )}
    </>
  );
}
