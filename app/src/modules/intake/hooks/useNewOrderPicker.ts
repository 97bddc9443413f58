import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCurrentEmployee } from '../../../sync/useCache';
import { usePickerEntries } from '../../catalogue/hooks/usePickerEntries';
import type { PickerEntry } from '../../catalogue/model/pickerEntry';
import type { LineUsage } from '../../catalogue/model/pickerSearch';
import type { LinePicks } from '../../orderLines/hooks/useLinePicks';
import { addPick, getDefaultMechanicId, removePick } from '../../orderLines/model/linePicks';
import { showSkippedEntries } from '../../orderLines/services/showSkippedEntries';
import { omitOrderDiscount } from '../model/newOrderValues';
import type { NewOrderForm } from './useNewOrderForm';

interface NewOrderPicker {
  query: string;
  setQuery: (query: string) => void;
  entries: PickerEntry[];
  usage: LineUsage;
  picks: LinePicks;
  /** The default mechanic of a new line. */
  mechanicId: string | null;
  addFreeTextLine: (fields: LineFields) => Promise<boolean>;
}

/** Picks services into the lines of an order that is not saved yet. */
export function useNewOrderPicker({
  values,
  ownerForm,
  pricing,
  changeLines,
}: NewOrderForm): NewOrderPicker {
  const defaultMechanicId = getDefaultMechanicId(useCurrentEmployee(), values);
  const mechanicId = values.mechanic_id ?? defaultMechanicId;
  const [query, setQuery] = useState('');
  const { entries, usage } = usePickerEntries({
    kind: 'service',
    query,
    vehicleId: ownerForm.vehicleId,
  });

  const picks: LinePicks = {
    addEntry(entry) {
      showSkippedEntries(entry);
      changeLines((lines) => addPick(lines, entry, mechanicId, randomUUID));
    },
    removeEntry: (entry) => changeLines((lines) => removePick(lines, entry, null)),
  };

  function addFreeTextLine(fields: LineFields): Promise<boolean> {
    const line = omitOrderDiscount({ ...fields, id: randomUUID(), kind: 'service' }, pricing);
    changeLines((lines) => [...lines, line]);
    setQuery('');
    return Promise.resolve(true);
  }

  return { query, setQuery, entries, usage, picks, mechanicId, addFreeTextLine };
}
