import { REGISTER_STATUS_PERMISSIONS } from '@domkrat/core/fiscal/schemas';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { hasShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import { useNavigation } from '@react-navigation/native';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useOrganisation, useRow } from '../../../sync/useCache';
import { ActionMenu, QueryContent, ScrollContent, StackScreen, StateMessage } from '../../../ui';
import { CloseShiftButton } from '../components/CloseShiftButton';
import { OpenShiftButton } from '../components/OpenShiftButton';
import { ShiftContent } from '../components/ShiftContent';
import { ZReportButton } from '../components/ZReportButton';
import { useCanOpenShift } from '../hooks/useCanOpenShift';
import { useLastShift } from '../hooks/useLastShift';
import { useShiftQuery } from '../hooks/useShiftQueries';
import { appendAuthor, describeShiftStatus, formatShiftNumber } from '../model/shiftLabels';

function ShiftMenu(): ReactNode {
  const navigation = useNavigation();
  const canViewRegister = useHasPermission(REGISTER_STATUS_PERMISSIONS);

  return (
    <ActionMenu
      actions={[
        {
          label: 'Все смены',
          icon: ClockCounterClockwiseIcon,
          onPress: () => navigation.navigate('ShiftHistory'),
        },
        canViewRegister && {
          label: 'Состояние кассы',
          icon: CashRegisterIcon,
          onPress: () => navigation.navigate('RegisterStatus'),
        },
      ]}
    />
  );
}

function ShiftView({ shift, isLast }: { shift: CashShift; isLast: boolean }): ReactNode {
  const statusText = describeShiftStatus(shift, useOrganisation().time_zone, useToday());
  const employee = useRow('employees', shift.closed_by ?? shift.opened_by);
  const canClose = useHasPermission('till.operate') && shift.status === 'open';
  const canOpenNext = useCanOpenShift() && isLast;
  const hasZReport = shift.status === 'closed' && hasShiftAmounts(shift);

  return (
    <StackScreen
      title={formatShiftNumber(shift)}
      subtitle={appendAuthor(statusText, employee)}
      actions={isLast && <ShiftMenu />}
      footer={
        (canClose || canOpenNext || hasZReport) && (
          <>
            {canClose && <CloseShiftButton shift={shift} />}
            {hasZReport && <ZReportButton shift={shift} />}
            {canOpenNext && <OpenShiftButton />}
          </>
        )
      }
    >
      <ShiftContent shift={shift} isLast={isLast} />
    </StackScreen>
  );
}

function PastShiftView({ shiftId }: { shiftId: string }): ReactNode {
  const query = useShiftQuery(shiftId);

  return query.data ? (
    <ShiftView shift={query.data} isLast={false} />
  ) : (
    <StackScreen title="Смена">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

/** Without `shiftId`, shows the open shift or else the last closed one. */
export function ShiftScreen(): ReactNode {
  const shiftId = useRouteParams('Shift')?.shiftId;
  const lastShift = useLastShift();
  const canOpenShift = useCanOpenShift();

  if (shiftId && shiftId !== lastShift?.id) {
    return <PastShiftView shiftId={shiftId} />;
  }
  if (lastShift) {
    // The key closes the forms of a shift that another device has replaced with a new one.
    return <ShiftView key={lastShift.id} shift={lastShift} isLast />;
  }

  return (
    <StackScreen title="Смена" actions={<ShiftMenu />} footer={canOpenShift && <OpenShiftButton />}>
      <StateMessage
        icon={CashRegisterIcon}
        title="Смена закрыта"
        hint="Оплаты принимаются только в открытой смене."
      />
    </StackScreen>
  );
}
