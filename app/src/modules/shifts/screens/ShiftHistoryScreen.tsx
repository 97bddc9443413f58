import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import type { ReactNode } from 'react';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { OpenShiftButton } from '../components/OpenShiftButton';
import { ShiftRow } from '../components/ShiftRow';
import { useCanOpenShift } from '../hooks/useCanOpenShift';
import { useShiftList } from '../hooks/useShiftQueries';

export function ShiftHistoryScreen(): ReactNode {
  const list = useShiftList();
  const canOpenShift = useCanOpenShift();

  return (
    <StackScreen title="Все смены" footer={canOpenShift && <OpenShiftButton />}>
      <PagedList
        list={list}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        emptyState={
          <StateMessage
            icon={CashRegisterIcon}
            title="Смен ещё не было"
            hint="Здесь появятся выручка и Z-отчёт каждой смены."
          />
        }
      />
    </StackScreen>
  );
}
