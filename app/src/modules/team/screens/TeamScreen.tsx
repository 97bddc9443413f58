import { formatCount } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { MenuSection, type MenuGroup } from '../../../navigation/MenuSection';
import { useCurrentEmployee, useOrganisation, useRows } from '../../../sync/useCache';
import {
  Avatar,
  FloatingButton,
  ListCard,
  ListRow,
  ScrollContent,
  Section,
  StackScreen,
} from '../../../ui';
import { TILL_MODE_LABELS } from '../../organisations/model/organisationLabels';
import { describePayTerms } from '../../payroll/model/payLabels';

function EmployeeList({ employees }: { employees: Employee[] }): ReactNode {
  const navigation = useNavigation();
  const ownId = useCurrentEmployee().id;

  return (
    <ListCard>
      {employees.map((employee) => (
        <ListRow
          key={employee.id}
          leading={<Avatar name={employee.name} />}
          title={employee.id === ownId ? `${employee.name} (вы)` : employee.name}
          subtitle={describePayTerms(employee)}
          onPress={() => navigation.navigate('EmployeeCard', { employeeId: employee.id })}
        />
      ))}
    </ListCard>
  );
}

export function TeamScreen(): ReactNode {
  const navigation = useNavigation();
  const { till_mode } = useOrganisation();
  const [activeEmployees, inactiveEmployees] = partition(
    sortByName(useRows('employees')),
    (employee) => employee.active,
  );

  const controlGroup: MenuGroup = {
    title: 'Контроль',
    entries: [
      {
        screen: 'TillMode',
        title: 'Режим кассы',
        subtitle: TILL_MODE_LABELS[till_mode],
        icon: CashRegisterIcon,
        permission: 'settings.manage',
      },
      {
        screen: 'AuditLog',
        title: 'Журнал действий',
        subtitle: 'Скидки, удаления, возвраты, права',
        icon: ClockCounterClockwiseIcon,
      },
    ],
  };

  return (
    <StackScreen
      title="Команда"
      subtitle={formatCount(activeEmployees.length, ['сотрудник', 'сотрудника', 'сотрудников'])}
    >
      <ScrollContent hasFloatingButton>
        <EmployeeList employees={activeEmployees} />
        <MenuSection group={controlGroup} />
        {inactiveEmployees.length > 0 && (
          <Section title="Бывшие сотрудники">
            <EmployeeList employees={inactiveEmployees} />
          </Section>
        )}
      </ScrollContent>
      <FloatingButton
        label="Сотрудник"
        accessibilityLabel="Добавить сотрудника"
        onPress={() => navigation.navigate('EmployeeForm')}
      />
    </StackScreen>
  );
}
