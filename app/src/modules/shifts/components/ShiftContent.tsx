import { formatDate } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { hasShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import { useNavigation } from '@react-navigation/native';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, usePermissions } from '../../../sync/useCache';
import { Button, FigureCard, Notice, ScrollContent, Section } from '../../../ui';
import { UnresolvedReceiptCard } from '../../fiscal/components/UnresolvedReceiptCard';
import { useBlockingReceipts } from '../hooks/useBlockingReceipts';
import { describeExpectedCash, describeFloatDifference } from '../model/shiftLabels';
import { CashCollectionsSection } from './CashCollectionsSection';
import { ClosingSummary } from './ClosingSummary';
import { ShiftActions } from './ShiftActions';
import { ShiftPaymentsSection } from './ShiftPaymentsSection';
import { TakingsCard } from './TakingsCard';
import { TillAlerts } from './TillAlerts';

function OpenShiftAlerts({ shift }: { shift: CashShift }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const openingDate = getLocalDate(shift.opened_at, useOrganisation().time_zone);
  const receipts = useBlockingReceipts(shift.id);
  const [oldestReceipt] = receipts;

  return (
    <>
      {openingDate < today && (
        <Notice
          tone="warning"
          icon={ClockCountdownIcon}
          title={`Смена открыта с ${formatDate(openingDate, today)}`}
          message="Пересчитайте кассу, закройте эту смену и откройте новую."
        />
      )}
      {oldestReceipt && <UnresolvedReceiptCard receipt={oldestReceipt} />}
      {receipts.length > 1 && (
        <Button
          label={`Все непробитые чеки: ${receipts.length}`}
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('UnresolvedReceipts')}
        />
      )}
    </>
  );
}

export function ShiftContent({ shift, isLast }: { shift: CashShift; isLast: boolean }): ReactNode {
  const permissions = usePermissions();
  const isOpen = shift.status === 'open';

  return (
    <ScrollContent>
      {hasShiftAmounts(shift) ? (
        <FigureCard
          label={isOpen ? 'Наличных в кассе' : 'Наличных по учёту'}
          value={formatMoney(shift.expected_cash)}
          caption={describeExpectedCash(shift.float, shift.totals)}
        />
      ) : (
        <Notice
          tone="neutral"
          icon={EyeSlashIcon}
          title="Суммы скрыты"
          message={
            permissions.has('revenue.view')
              ? 'Выручку смен старше недели видят только сотрудники с доступом к финансам.'
              : 'Доступ к выручке и остатку в кассе выдаёт директор.'
          }
        />
      )}
      {!!shift.float_difference && (
        <Notice
          tone="neutral"
          message={`${describeFloatDifference(shift.float_difference)}, чем было в кассе при закрытии прошлой смены.`}
        />
      )}
      {isLast && <TillAlerts />}
      {isOpen ? <OpenShiftAlerts shift={shift} /> : <ClosingSummary shift={shift} />}
      {shift.totals && (
        <Section title="Выручка за смену">
          <TakingsCard totals={shift.totals} />
        </Section>
      )}
      {isOpen && permissions.has('till.operate') && <ShiftActions shift={shift} />}
      <ShiftPaymentsSection shiftId={shift.id} />
      {hasShiftAmounts(shift) && shift.collections.length > 0 && (
        <CashCollectionsSection shift={shift} />
      )}
    </ScrollContent>
  );
}
