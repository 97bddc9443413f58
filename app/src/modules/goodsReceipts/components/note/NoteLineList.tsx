import { chunk, sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { ListCard, Section, VirtualList } from '../../../../ui';
import { listNewItemLines, type NoteLine, type NotePortion } from '../../model/noteDraft';
import type { NoteGroups, OrderGroup } from '../../model/noteGroups';
import { NoteOrderRow } from './NoteOrderRow';
import { NotePortionRow } from './NotePortionRow';

// A card is one row of the virtualised list.
const MAX_CARD_ROW_COUNT = 25;

interface PortionCard {
  id: string;
  /** Set in the first card of a section. */
  title?: string;
  orderGroup?: OrderGroup;
  portions: NotePortion[];
}

function buildSection(
  id: string,
  title: string,
  cards: Pick<PortionCard, 'portions' | 'orderGroup'>[],
): PortionCard[] {
  return cards.map((card, index) => ({
    ...card,
    id: `${id}:${index}`,
    title: index === 0 ? title : undefined,
  }));
}

function splitIntoCards(allPortions: NotePortion[]): Pick<PortionCard, 'portions'>[] {
  return chunk(allPortions, MAX_CARD_ROW_COUNT).map((portions) => ({ portions }));
}

function listCards({
  uncertainPortions,
  orderGroups,
  stockPortions,
  otherLines,
}: NoteGroups): PortionCard[] {
  const newCount = listNewItemLines(stockPortions.map(({ line }) => line)).length;
  const stockTitle = `На склад · ${stockPortions.length}${newCount > 0 ? `, новых ${newCount}` : ''}`;
  const orderTitle = `Под заказы · ${sumBy(orderGroups, ({ portions }) => portions.length)}`;
  const orderCards = orderGroups.map((orderGroup) => ({
    orderGroup,
    portions: orderGroup.portions,
  }));
  const otherPortions = otherLines.map((line) => ({
    line,
    order_line_id: null,
    qty: line.qty,
    total: line.total,
  }));

  return [
    ...buildSection(
      'uncertain',
      `Проверьте · ${uncertainPortions.length}`,
      splitIntoCards(uncertainPortions),
    ),
    ...buildSection('orders', orderTitle, orderCards),
    ...buildSection('stock', stockTitle, splitIntoCards(stockPortions)),
    ...buildSection('other', `Не на склад · ${otherLines.length}`, splitIntoCards(otherPortions)),
  ];
}

interface Props {
  header: ReactNode;
  groups: NoteGroups;
  onLinePress: (line: NoteLine) => void;
}

export function NoteLineList({ header, groups, onLinePress }: Props): ReactNode {
  function renderCard({ title, orderGroup, portions }: PortionCard): ReactElement {
    const card = (
      <ListCard>
        {orderGroup && <NoteOrderRow group={orderGroup} />}
        {portions.map((portion) => (
          <NotePortionRow
            key={`${portion.line.id}:${portion.order_line_id}`}
            portion={portion}
            expectedCost={
              orderGroup?.order.lines.find(({ id }) => id === portion.order_line_id)?.expected_cost
            }
            needsChoice={groups.uncertainPortions.includes(portion)}
            onPress={() => onLinePress(portion.line)}
          />
        ))}
      </ListCard>
    );
    return title ? <Section title={title}>{card}</Section> : card;
  }

  return (
    <VirtualList
      header={header}
      rows={listCards(groups)}
      renderRow={renderCard}
      emptyState={null}
    />
  );
}
