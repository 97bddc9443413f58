import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import type { LineKind, WorkOrder } from '@domkrat/core/orders/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showToast } from '../../../stores/toastStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { usePickerEntries } from '../../catalogue/hooks/usePickerEntries';
import type { PickerEntry } from '../../catalogue/model/pickerEntry';
import type { LineUsage } from '../../catalogue/model/pickerSearch';
import { addLinesOperation } from '../../orders/services/lineOperations';
import type { LineDraft } from './useLineForm';
import { useLinePicks, type LinePicks } from './useLinePicks';

interface LinePicker {
  query: string;
  setQuery: (query: string) => void;
  entries: PickerEntry[];
  showMoreEntries: () => void;
  usage: LineUsage;
  picks: LinePicks;
  addFreeTextLine: (draft: LineDraft, fields: LineFields) => Promise<boolean>;
}

export function useLinePicker(order: WorkOrder, kind: LineKind): LinePicker {
  const enqueueOperation = useEnqueueOperation();
  const picks = useLinePicks(order.id);
  const [query, setQuery] = useState('');
  const { entries, showMoreEntries, usage } = usePickerEntries({
    kind,
    query,
    vehicleId: order.vehicle_id ?? undefined,
    orderId: order.id,
  });

  async function addFreeTextLine(draft: LineDraft, fields: LineFields): Promise<boolean> {
    const lines = [{ ...draft, ...fields, id: randomUUID() }];
    const isSaved = await enqueueOperation(addLinesOperation, { orderId: order.id, lines });
    if (isSaved) {
      setQuery('');
      showToast('success', 'Добавлено в заказ', fields.name);
    }
    return isSaved;
  }

  return { query, setQuery, entries, showMoreEntries, usage, picks, addFreeTextLine };
}
