import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { canManageEmployee } from '@domkrat/core/employees/permissionGrants';
import type { Employee } from '@domkrat/core/employees/schemas';
import { useNavigation } from '@react-navigation/native';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { getRoleLabel } from '../../../common/enumLabels';
import { useRouteParams } from '../../../navigation/routeParams';
import { useCurrentEmployee, useHasPermission, useRow } from '../../../sync/useCache';
import {
  Avatar,
  Button,
  CallButton,
  Card,
  Column,
  ListCard,
  ListRow,
  MissingRecordScreen,
  Notice,
  Row,
  ScrollContent,
  Section,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import { useUpdateEmployeeWrite } from '../../employees/hooks/useEmployeeWrites';
import { DevicesSection } from '../components/DevicesSection';
import { PermissionSummary } from '../components/PermissionSummary';

interface Props {
  employee: Employee;
}

function ReactivationNotice({ employee }: Props): ReactNode {
  const { sendWrite, isSending } = useUpdateEmployeeWrite(employee.id);
  const canManage = canManageEmployee(useCurrentEmployee(), employee);

  return (
    <Notice tone="warning" title="Доступ закрыт" message="Заказы и начисления сохранены.">
      {canManage && (
        <Button
          label="Вернуть доступ"
          variant="outlined"
          isLoading={isSending}
          onPress={() => sendWrite({ active: true })}
        />
      )}
    </Notice>
  );
}

function LoginCard({ employee: { name, phone, email } }: Props): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} size={48} />
        <Column fill>
          <Text variant="detail" color="secondary">
            Данные для входа
          </Text>
          {phone !== null && <Text variant="rowTitle">{formatPhone(phone)}</Text>}
          {email !== null && <Text selectable>{email}</Text>}
        </Column>
        {phone !== null && <CallButton phone={phone} />}
      </Row>
    </Card>
  );
}

function PayTermsSection({ employee }: Props): ReactNode {
  const navigation = useNavigation();
  const {
    id,
    service_rate_pct = 0,
    turnover_rate_pct = 0,
    monthly_base_pay = 0,
    hired_on,
  } = employee;

  return (
    <Section
      title="Оплата труда"
      action={
        <Button
          label="Начисления"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('EmployeePay', { employeeId: id })}
        />
      }
    >
      <Card>
        <ValueRow label="Процент с работ" value={`${formatNumber(service_rate_pct)}%`} />
        {turnover_rate_pct > 0 && (
          <ValueRow label="Процент с заказов" value={`${formatNumber(turnover_rate_pct)}%`} />
        )}
        <ValueRow label="Оклад в месяц" value={formatMoney(monthly_base_pay)} />
        {!!hired_on && <ValueRow label="Дата приёма" value={formatFullDate(hired_on)} />}
      </Card>
    </Section>
  );
}

export function EmployeeCardScreen(): ReactNode {
  const navigation = useNavigation();
  const { employeeId } = useRouteParams('EmployeeCard');
  const employee = useRow('employees', employeeId);
  const manager = useCurrentEmployee();
  const canViewPay = useHasPermission('payroll.manage');
  if (!employee) {
    return <MissingRecordScreen title="Сотрудник" />;
  }

  const canManage = canManageEmployee(manager, employee);

  return (
    <StackScreen
      title={employee.name}
      subtitle={getRoleLabel(employee.role)}
      footer={
        canManage && (
          <Button
            label="Изменить данные и права"
            size="large"
            onPress={() => navigation.navigate('EmployeeForm', { employeeId })}
          />
        )
      }
    >
      <ScrollContent>
        {!employee.active && <ReactivationNotice employee={employee} />}
        <LoginCard employee={employee} />
        {canViewPay && <PayTermsSection employee={employee} />}
        <PermissionSummary employee={employee} />
        {employee.active && <DevicesSection employee={employee} canSignOut={canManage} />}
        <ListCard>
          <ListRow
            icon={ClockCounterClockwiseIcon}
            title="Журнал действий"
            onPress={() => navigation.navigate('AuditLog', { employeeId })}
          />
          {canManage && employee.active && employeeId !== manager.id && (
            <ListRow
              icon={UserMinusIcon}
              iconTone="error"
              title="Закрыть доступ"
              titleColor="error"
              onPress={() => navigation.navigate('DeactivateEmployee', { employeeId })}
            />
          )}
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}
