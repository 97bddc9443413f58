import {
  hasNewTime,
  isChangeApplied,
  listJobParts,
  type JobChange,
} from '@domkrat/core/schedule/jobs';
import { planContinuation, planExtension } from '@domkrat/core/schedule/planExtension';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { compact, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useNow } from '../../../common/useNow';
import { useBookingDescriber } from './useBookingDescriber';
import { useReschedule } from './useReschedule';
import { useSchedule } from './useSchedule';

export type ExtensionMode = 'uninterrupted' | 'free_time';

const DEFAULT_EXTRA_MINUTES = 30;

interface Extension {
  extraMinutes: number;
  setExtraMinutes: (minutes: number) => void;
  /** Null when there is only one way to add the time. */
  mode: ExtensionMode | null;
  setMode: (mode: ExtensionMode) => void;
  /** The extended job, followed by those that it displaces. Empty when no time is free. */
  changes: JobChange[];
  /** True when the changes are saved and clients remain to be called. */
  isSaved: boolean;
  isSending: boolean;
  saveExtension: () => Promise<unknown>;
}

export function useExtension(openedBooking: Booking, onDone: () => void): Extension {
  const schedule = useSchedule();
  const now = useNow();
  const { clientName } = useBookingDescriber()(openedBooking);
  const { applyChanges } = useReschedule();
  const { runAction, isRunning } = useAsyncAction();
  const [extraMinutes, setExtraMinutes] = useState(DEFAULT_EXTRA_MINUTES);
  const [mode, setMode] = useState<ExtensionMode>('uninterrupted');
  // Once the cache holds the extension, a new preview would extend the job again.
  const [sentChanges, setSentChanges] = useState<JobChange[] | null>(null);

  const parts = listJobParts(schedule.bookings, openedBooking);
  const booking = parts.filter(({ start }) => Date.parse(start) <= now).at(-1) ?? openedBooking;
  const uninterruptedChanges = planExtension(schedule, { booking, extraMinutes, now });
  const continuation = planContinuation(schedule, { booking, extraMinutes, now });

  const hasChoice =
    !!uninterruptedChanges && !!continuation && !isEqual(uninterruptedChanges, [continuation]);
  const changes =
    hasChoice && mode === 'free_time'
      ? [continuation]
      : (uninterruptedChanges ?? compact([continuation]));

  // An undo makes this false again.
  const isApplied = !!sentChanges?.every((change) => isChangeApplied(schedule.bookings, change));

  async function saveChanges(): Promise<void> {
    setSentChanges(changes);

    const isSaved = await applyChanges(changes, `${clientName}: запись продлена`);
    if (isSaved && !changes.slice(1).some(hasNewTime)) {
      onDone();
    }
  }

  return {
    extraMinutes,
    setExtraMinutes,
    mode: hasChoice ? mode : null,
    setMode,
    changes: sentChanges && (isRunning || isApplied) ? sentChanges : changes,
    isSaved: isApplied && !isRunning,
    isSending: isRunning,
    saveExtension: () => runAction(saveChanges),
  };
}
