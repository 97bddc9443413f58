import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { buildDebtReminderValues } from '@domkrat/core/messages/placeholderValues';
import { getNextReminderDate } from '@domkrat/core/messages/sendingRules';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter, useToday } from '../../../../common/useNow';
import { useOrganisation } from '../../../../sync/useCache';
import { Button, Row, Text } from '../../../../ui';
import { OrderMessageSheet } from '../../../messages/components/OrderMessageSheet';
import { useLastOrderMessage } from '../../../messages/hooks/useLastOrderMessage';
import type { OrderWithPlan } from '../../model/openPlans';

interface Props {
  order: OrderWithPlan;
  /** A company's reminder covers all of its invoiced orders. */
  coveredOrders?: OrderWithPlan[];
}

/** Shows the plan's last reminder and, outside the 3-day limit, the button that sends another. */
export function InstalmentReminderRow({ order, coveredOrders = [order] }: Props): ReactNode {
  const { time_zone } = useOrganisation();
  const today = useToday();
  const formatDateTime = useDateTimeFormatter();
  const reminder = useLastOrderMessage(order, 'instalment_reminder');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isUnconfirmed = reminder?.failure_reason === 'outcome_unknown';
  const hasFailed = reminder?.status === 'failed' && !isUnconfirmed;
  const nextDate = reminder && !hasFailed ? getNextReminderDate(reminder.at, time_zone) : today;
  const canRemind = nextDate <= today;

  function describeLastReminder(): string {
    if (!reminder) return 'Недавно не напоминали';
    if (hasFailed) return 'Напоминание не отправлено';

    const sentText = isUnconfirmed
      ? 'Отправка напоминания не подтверждена'
      : `Напомнили ${formatDateTime(reminder.at)}`;
    return canRemind
      ? sentText
      : `${sentText}. Снова можно ${formatRelativeDate(nextDate, today)}.`;
  }

  return (
    <Row>
      <Text fill variant="detail" color={hasFailed ? 'error' : 'secondary'}>
        {describeLastReminder()}
      </Text>
      {canRemind && (
        <Button
          label="Напомнить"
          variant="text"
          size="small"
          icon={BellRingingIcon}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OrderMessageSheet
          title="Напомнить о платеже?"
          order={order}
          template="instalment_reminder"
          values={buildDebtReminderValues(
            coveredOrders.map(({ number, instalment_plan }) => ({ number, plan: instalment_plan })),
            today,
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
