import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button, MissingRecordScreen, Notice, ScrollContent, StackScreen } from '../../../ui';
import { useUpdateEmployeeWrite } from '../../employees/hooks/useEmployeeWrites';
import { FinalPayCard } from '../components/FinalPayCard';
import { OpenWorkSections } from '../components/OpenWorkSections';

export function DeactivateEmployeeScreen(): ReactNode {
  const navigation = useNavigation();
  const { employeeId } = useRouteParams('DeactivateEmployee');
  const employee = useRow('employees', employeeId);
  const canViewPay = useHasPermission('payroll.manage');
  const { sendWrite, isSending } = useUpdateEmployeeWrite(employeeId);
  if (!employee) {
    return <MissingRecordScreen title="Сотрудник" />;
  }

  async function deactivateEmployee(): Promise<void> {
    if (await sendWrite({ active: false })) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title="Закрытие доступа"
      subtitle={employee.name}
      footer={
        <Button
          label="Закрыть доступ"
          variant="destructive"
          size="large"
          isLoading={isSending}
          onPress={deactivateEmployee}
        />
      }
    >
      <ScrollContent>
        <Notice
          tone="warning"
          title="Сначала передайте дела"
          message="Заказы и записи останутся за сотрудником, пока вы не назначите другого. Войти в приложение и подтвердить выплату он больше не сможет."
        />
        {canViewPay ? (
          <FinalPayCard employeeId={employeeId} />
        ) : (
          <Notice tone="neutral" message="Расчёт по зарплате уточните у директора." />
        )}
        <OpenWorkSections employeeId={employeeId} />
      </ScrollContent>
    </StackScreen>
  );
}
