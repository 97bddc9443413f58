import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { randomUUID } from 'expo-crypto';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useCurrentEmployee } from '../../../sync/useCache';
import { usePickerEntries } from '../../catalogue/hooks/usePickerEntries';
import type { PickerEntry } from '../../catalogue/model/pickerEntry';
import type { LineUsage } from '../../catalogue/model/pickerSearch';
import type { LinePicks } from '../../orderLines/hooks/useLinePicks';
import { addPick, getDefaultMechanicId, removePick } from '../../orderLines/model/linePicks';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';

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

/** Picks services into the `lines` of an order that is not saved yet. */
export function useNewOrderPicker(
  vehicleId: string | undefined,
  lines: IdentifiedLine[],
  setLines: Dispatch<SetStateAction<IdentifiedLine[]>>,
): NewOrderPicker {
  const mechanicId = getDefaultMechanicId(useCurrentEmployee(), lines);
  const [query, setQuery] = useState('');
  const { entries, usage } = usePickerEntries({ kind: 'service', query, vehicleId });

  const picks: LinePicks = {
    addEntry: (entry) =>
      setLines((currentLines) => addPick(currentLines, entry, mechanicId, randomUUID)),
    removeEntry: (entry) => setLines((currentLines) => removePick(currentLines, entry)),
  };

  function addFreeTextLine(fields: LineFields): Promise<boolean> {
    setLines([...lines, { ...fields, id: randomUUID(), kind: 'service' }]);
    setQuery('');
    return Promise.resolve(true);
  }

  return { query, setQuery, entries, usage, picks, mechanicId, addFreeTextLine };
}
