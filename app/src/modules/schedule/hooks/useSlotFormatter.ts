import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { upperFirst } from 'es-toolkit';
import { useDateTimeFormatter, useToday } from '../../../common/useNow';
import { useOrganisation, useTable } from '../../../sync/useCache';
import { formatSlotTimes } from '../model/scheduleLabels';

interface SlotTexts {
  /** `Сегодня, 14:30–16:00`. */
  timeText: string;
  /** `Сергей Козлов · Пост 1`. */
  resourceText: string;
}

export function useSlotFormatter(): (slot: Slot) => SlotTexts {
  const timeZone = useOrganisation().time_zone;
  const employees = useTable('employees');
  const bays = useTable('bays');
  const today = useToday();

  return (slot) => {
    const dateText = formatRelativeDate(getLocalDate(slot.start, timeZone), today);

    return {
      timeText: `${upperFirst(dateText)}, ${formatSlotTimes(slot, timeZone)}`,
      resourceText: joinDetails([
        employees.get(slot.mechanic_id)?.name,
        slot.bay_id && bays.get(slot.bay_id)?.name,
      ]),
    };
  };
}

/** Formats several slots by their first start and last end: `Сегодня, 14:30 – завтра, 13:00`. */
export function useJobFormatter(): (slots: readonly Slot[]) => SlotTexts {
  const formatSlot = useSlotFormatter();
  const formatDateTime = useDateTimeFormatter();

  return (slots) => {
    const [firstSlot] = slots;
    const lastSlot = slots.at(-1);
    if (!firstSlot || !lastSlot) {
      return { timeText: '', resourceText: '' };
    }

    const rangeText = `${upperFirst(formatDateTime(firstSlot.start))} – ${formatDateTime(lastSlot.end)}`;
    return slots.length === 1
      ? formatSlot(lastSlot)
      : { ...formatSlot(lastSlot), timeText: rangeText };
  };
}
