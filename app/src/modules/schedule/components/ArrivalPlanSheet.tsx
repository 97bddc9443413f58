import { listJobParts } from '@domkrat/core/schedule/jobs';
import { listArrivalPlans } from '@domkrat/core/schedule/planReassignment';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { Button, Notice, Section, Sheet } from '../../../ui';
import type { ArrivalProblem } from '../hooks/useArrival';
import { useSchedule } from '../hooks/useSchedule';
import { useJobFormatter } from '../hooks/useSlotFormatter';
import { JobPlanList } from './JobPlanList';

const MAX_PLAN_COUNT = 4;

const PROBLEM_TITLES: Record<ArrivalProblem, string> = {
  unstaffed: 'Механик в это время не работает',
  other_day: 'Клиент записан на другой день',
};

interface Props {
  booking: Booking;
  problem: ArrivalProblem;
  /** Receives no slots when the booking is to stay as it is. */
  onSelect: (slots?: Slot[]) => unknown;
  onClose: () => void;
}

export function ArrivalPlanSheet({ booking, problem, onSelect, onClose }: Props): ReactNode {
  const schedule = useSchedule();
  const { timeText, resourceText } = useJobFormatter()(listJobParts(schedule.bookings, booking));
  const plans = listArrivalPlans(schedule, booking, useNow()).filter(
    ([slot], index) => index < MAX_PLAN_COUNT || slot?.mechanic_id === booking.mechanic_id,
  );

  return (
    <Sheet
      title="Кто возьмёт машину?"
      onClose={onClose}
      footer={
        <Button label="Открыть заказ без переноса" variant="outlined" onPress={() => onSelect()} />
      }
    >
      <Notice
        tone="warning"
        icon={WarningIcon}
        title={PROBLEM_TITLES[problem]}
        message={`${timeText}\n${resourceText}`}
      />
      {plans.length > 0 && (
        <Section title="Перенести и открыть заказ">
          <JobPlanList plans={plans} onSelect={onSelect} />
        </Section>
      )}
    </Sheet>
  );
}
