import type { Item } from '@domkrat/core/stock/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ListCard, QueryContent, Section, Text } from '../../../ui';
import { useMovementList } from '../hooks/useStockQueries';
import { MovementRow } from './MovementRow';

const RECENT_MOVEMENT_COUNT = 5;

export function RecentMovementsSection({ item }: { item: Item }): ReactNode {
  const navigation = useNavigation();
  const list = useMovementList(item.id, RECENT_MOVEMENT_COUNT);

  return (
    <Section
      title="Движение товара"
      action={
        list.hasNextPage && (
          <Button
            label="Вся история"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('ItemMovements', { itemId: item.id })}
          />
        )
      }
    >
      <QueryContent query={{ ...list, data: list.rows }}>
        {(movements) =>
          movements.length > 0 ? (
            <ListCard>
              {movements.map((movement) => (
                <MovementRow key={movement.id} movement={movement} unit={item.unit} />
              ))}
            </ListCard>
          ) : (
            <Text color="secondary">Прихода и расхода ещё не было.</Text>
          )
        }
      </QueryContent>
    </Section>
  );
}
