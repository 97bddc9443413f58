import { getPurchasePrice, isPartUnpriced } from '@domkrat/core/parts/partRules';
import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { useLineEditor, type LineSnapshot } from '../hooks/useLineEditor';
import { usePricePartWrite } from '../hooks/usePartWrites';
import { useRepairedPart } from '../hooks/useRepairedPart';
import { LineSheet } from './LineSheet';
import { PartSheet } from './PartSheet';

export function EditLineSheet({
  line,
  revision,
  onClose,
}: LineSnapshot & { onClose: () => void }): ReactNode {
  const { saveLine, deleteLine } = useLineEditor({ line, revision }, onClose);
  const isWarranty = useRow('work_orders', line.order_id)?.kind === 'warranty';
  const item = useRow('items', line.item_id);
  const canPrice = useHasPermission('suppliers.manage');
  const pricePart = usePricePartWrite(line);
  // A save ends the repair before the sheet closes.
  const [repairedPart] = useState(useRepairedPart());
  const repairedFields = repairedPart?.lineId === line.id ? repairedPart.fields : undefined;

  if (item && (repairedFields || (canPrice && isPartUnpriced(line, item)))) {
    const part = repairedFields ?? {
      ...pick(item, ['sku', 'manufacturer', 'supplier_id']),
      ...pick(line, ['name', 'qty']),
      expected_cost: getPurchasePrice(line),
    };
    return (
      <PartSheet
        part={part}
        itemId={item.id}
        onSave={pricePart}
        onDelete={deleteLine}
        onClose={onClose}
      />
    );
  }

  return (
    <LineSheet
      line={line}
      isWarranty={isWarranty}
      onSave={saveLine}
      onDelete={deleteLine}
      onClose={onClose}
    />
  );
}
