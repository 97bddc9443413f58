import type { Employee } from '@domkrat/core/employees/schemas';
import { PAY_ENTRY_TYPE_LABELS, type ManualPayEntryType } from '@domkrat/core/payroll/schemas';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { Button, MissingRecordScreen, Row, StackScreen } from '../../../ui';
import { PayEntryFormSheet } from '../components/PayEntryFormSheet';
import { PayslipList } from '../components/PayslipList';
import { SharePayslipButton } from '../components/SharePayslipButton';
import { usePayPeriod } from '../hooks/usePayPeriod';
import { usePayslip } from '../hooks/usePayslip';

const SECONDARY_TYPES = ['bonus', 'fine', 'advance'] as const;

function EmployeePay({
  employee,
  initialPeriod,
}: {
  employee: Employee;
  initialPeriod?: string;
}): ReactNode {
  const [period, setPeriod] = usePayPeriod(initialPeriod);
  const { data: payslip } = usePayslip(employee.id, period);
  const [formType, setFormType] = useState<ManualPayEntryType | null>(null);

  return (
    <StackScreen
      title="Зарплата"
      subtitle={employee.name}
      actions={<SharePayslipButton employee={employee} period={period} />}
      footer={
        <>
          <Row>
            {SECONDARY_TYPES.map((type) => (
              <Button
                key={type}
                fill
                label={PAY_ENTRY_TYPE_LABELS[type]}
                variant="outlined"
                size="small"
                isDisabled={!payslip}
                onPress={() => setFormType(type)}
              />
            ))}
          </Row>
          <Button
            label="Выплатить зарплату"
            size="large"
            isDisabled={!payslip}
            onPress={() => setFormType('salary')}
          />
        </>
      }
    >
      <PayslipList employee={employee} period={period} onPeriodChange={setPeriod} />
      {formType && payslip && (
        <PayEntryFormSheet
          type={formType}
          employee={employee}
          payBalance={payslip}
          onClose={() => setFormType(null)}
        />
      )}
    </StackScreen>
  );
}

export function EmployeePayScreen(): ReactNode {
  const { employeeId, period } = useRouteParams('EmployeePay');
  const employee = useRow('employees', employeeId);

  return employee ? (
    <EmployeePay employee={employee} initialPeriod={period} />
  ) : (
    <MissingRecordScreen title="Зарплата" />
  );
}
