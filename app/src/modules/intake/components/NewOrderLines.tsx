import { formatMoney } from '@domkrat/core/common/numberFormat';
import { fillLineDiscount } from '@domkrat/core/orders/discounts';
import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { buildLine } from '@domkrat/core/orders/lines';
import { useState, type ReactNode } from 'react';
import { Button, ListCard, ListRow, SearchField, Section, Text } from '../../../ui';
import { calculateNewLinesTotal } from '../../catalogue/model/pickerEntry';
import { LineSheet } from '../../orderLines/components/LineSheet';
import { PickerRow } from '../../orderLines/components/PickerRow';
import { formatLinePricing } from '../../orders/model/orderLabels';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import type { NewOrderForm } from '../hooks/useNewOrderForm';
import { useNewOrderPicker } from '../hooks/useNewOrderPicker';
import { omitOrderDiscount } from '../model/newOrderValues';

const SUGGESTION_COUNT = 5;

/** Suggests services and packages for an order that is not saved yet. */
export function ServiceSuggestions({ form }: { form: NewOrderForm }): ReactNode {
  const { query, setQuery, entries, usage, picks, mechanicId, addFreeTextLine } =
    useNewOrderPicker(form);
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
        <PickerRow
          key={entry.id}
          entry={entry}
          usage={usage}
          orderLines={form.values.lines}
          picks={picks}
        />
      ))}
      {entries.length === 0 && (
        <Text variant="detail" color="secondary">
          {query ? 'В прайсе такого нет.' : 'Прайс пока пуст.'} Добавьте свою работу или примите
          автомобиль без работ.
        </Text>
      )}
      {isAddingFreeText && (
        <LineSheet
          line={{
            kind: 'service',
            name: query,
            mechanic_id: mechanicId,
            discount_pct: form.pricing.service_discount_pct,
          }}
          onSave={addFreeTextLine}
          onClose={() => setIsAddingFreeText(false)}
        />
      )}
    </Section>
  );
}

/** Lists and edits the lines of an order that is not saved yet. */
export function NewOrderLines({ form }: { form: NewOrderForm }): ReactNode {
  const { values, pricing, changeLines } = form;
  const lines = values.lines.map((line) => fillLineDiscount(line, pricing));
  const [editedLine, setEditedLine] = useState<IdentifiedLine | null>(null);
  if (lines.length === 0) {
    return null;
  }

  function saveLine(fields: LineFields): Promise<boolean> {
    changeLines((currentLines) =>
      currentLines.map((line) =>
        line.id === editedLine?.id ? omitOrderDiscount({ ...line, ...fields }, pricing) : line,
      ),
    );
    return Promise.resolve(true);
  }

  function deleteLine(line: IdentifiedLine): void {
    changeLines((currentLines) => currentLines.filter(({ id }) => id !== line.id));
    setEditedLine(null);
  }

  return (
    <Section title="В заказе">
      <ListCard>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={formatLinePricing(buildLine(form.orderId, line, undefined))}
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
