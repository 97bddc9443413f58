import { formatDuration } from '@domkrat/core/common/dateFormat';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { isWithinWorkingHours } from '@domkrat/core/schedule/workingHours';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import {
  Button,
  ChipGroup,
  Notice,
  Section,
  SegmentedControl,
  Sheet,
  type Option,
} from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useExtension, type ExtensionMode } from '../hooks/useExtension';
import { useSchedule } from '../hooks/useSchedule';
import { NO_FREE_TIME_MESSAGE } from '../model/scheduleLabels';
import { JobChangeList } from './JobChangeList';

const DURATION_OPTIONS = [15, 30, 60, 120].map((value) => ({
  value,
  label: `+${formatDuration(value)}`,
}));

const MODE_OPTIONS: Option<ExtensionMode>[] = [
  { value: 'uninterrupted', label: 'Без перерыва' },
  { value: 'free_time', label: 'В свободное окно' },
];

interface Props {
  booking: Booking;
  onClose: () => void;
}

/** Adds time to a job, and shows beforehand who would be delayed. */
export function ExtensionSheet({ booking, onClose }: Props): ReactNode {
  const schedule = useSchedule();
  const formatDateTime = useDateTimeFormatter();
  const { order, vehicleName, clientName } = useBookingDescriber()(booking);
  const {
    extraMinutes,
    setExtraMinutes,
    mode,
    setMode,
    changes,
    isSaved,
    isSending,
    saveExtension,
  } = useExtension(booking, onClose);

  const [ownChange, ...displacedChanges] = changes;
  const lastSlot = ownChange?.slots.at(-1);
  const isOvertime = ownChange?.slots.some((slot) => !isWithinWorkingHours(schedule, slot));
  const warnings = compact([
    isOvertime && 'Выходит за график механика.',
    lastSlot &&
      order?.promised_at &&
      lastSlot.end > order.promised_at &&
      `Клиенту обещали ${formatDateTime(order.promised_at)}.`,
  ]);

  const footer = isSaved ? (
    <Button label="Запись продлена" size="large" isDisabled onPress={onClose} />
  ) : (
    <Button
      label={displacedChanges.length > 0 ? 'Продлить и сдвинуть' : 'Продлить запись'}
      size="large"
      isDisabled={!lastSlot}
      isLoading={isSending}
      onPress={saveExtension}
    />
  );

  return (
    <Sheet title={`Продлить: ${vehicleName || clientName}`} onClose={onClose} footer={footer}>
      {!isSaved && (
        <ChipGroup
          layout="wrap"
          options={DURATION_OPTIONS}
          value={extraMinutes}
          onChange={setExtraMinutes}
        />
      )}
      {!isSaved && mode && (
        <SegmentedControl variant="track" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {lastSlot ? (
        <Notice
          tone={warnings.length > 0 ? 'warning' : 'brand'}
          title={`Будет готово ${formatDateTime(lastSlot.end)}`}
          message={compact([
            ...warnings,
            displacedChanges.length === 0 && 'Никого не задержит.',
          ]).join(' ')}
        />
      ) : (
        <Notice tone="neutral" message={NO_FREE_TIME_MESSAGE} />
      )}
      {displacedChanges.length > 0 && (
        <Section title={isSaved ? 'Предупредите клиентов' : 'Кого это задержит'}>
          <JobChangeList changes={displacedChanges} />
        </Section>
      )}
    </Sheet>
  );
}
