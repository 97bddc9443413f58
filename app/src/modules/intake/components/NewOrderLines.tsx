import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { without } from 'es-toolkit';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Button, ListCard, ListRow, SearchField, Section, Text } from '../../../ui';
import { calculateNewLinesTotal } from '../../catalogue/model/pickerEntry';
import { LineSheet } from '../../orderLines/components/LineSheet';
import { PickerRow } from '../../orderLines/components/PickerRow';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { useNewOrderPicker } from '../hooks/useNewOrderPicker';

const SUGGESTION_COUNT = 5;

interface Props {
  vehicleId: string | undefined;
  lines: IdentifiedLine[];
  setLines: Dispatch<SetStateAction<IdentifiedLine[]>>;
}

/** Suggests services and packages for an order that is not saved yet. */
export function ServiceSuggestions({ vehicleId, lines, setLines }: Props): ReactNode {
  const { query, setQuery, entries, usage, picks, mechanicId, addFreeTextLine } = useNewOrderPicker(
    vehicleId,
    lines,
    setLines,
  );
  const [isAddingFreeText, setIsAddingFreeText] = useState(false);

  return (
    <Section
      title="Работы"
      action={
        <Button
          label="+ Своя работа"
          accessibilityLabel="Своя работа"
          variant="text"
          size="small"
          onPress={() => setIsAddingFreeText(true)}
        />
      }
    >
      <SearchField placeholder="Работа или комплекс" value={query} onChange={setQuery} />
      {entries.slice(0, SUGGESTION_COUNT).map((entry) => (
        <PickerRow key={entry.id} entry={entry} usage={usage} orderLines={lines} picks={picks} />
      ))}
      {entries.length === 0 && (
        <Text variant="detail" color="secondary">
          {query ? 'В прайсе такого нет.' : 'Прайс пока пуст.'} Добавьте свою работу или примите
          автомобиль без работ.
        </Text>
      )}
      {isAddingFreeText && (
        <LineSheet
          line={{ kind: 'service', name: query, mechanic_id: mechanicId }}
          onSave={addFreeTextLine}
          onClose={() => setIsAddingFreeText(false)}
        />
      )}
    </Section>
  );
}

/** Lists and edits the lines of an order that is not saved yet. */
export function NewOrderLines({ lines, setLines }: Omit<Props, 'vehicleId'>): ReactNode {
  const [editedLine, setEditedLine] = useState<IdentifiedLine | null>(null);
  if (lines.length === 0) {
    return null;
  }

  function saveLine(fields: LineFields): Promise<boolean> {
    setLines(lines.map((line) => (line === editedLine ? { ...line, ...fields } : line)));
    return Promise.resolve(true);
  }

  function deleteLine(line: IdentifiedLine): void {
    setLines(without(lines, line));
    setEditedLine(null);
  }

  return (
    <Section title="В заказе">
      <ListCard>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={formatQuantity(line.qty, line.unit ?? 'piece')}
            value={formatMoney(calculateNewLinesTotal([line]))}
            onPress={() => setEditedLine(line)}
          />
        ))}
      </ListCard>
      {editedLine && (
        <LineSheet
          line={editedLine}
          onSave={saveLine}
          onDelete={() => deleteLine(editedLine)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Section>
  );
}
