import { useNavigation } from '@react-navigation/native';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { usePermissions } from '../../../sync/useCache';
import { StateMessage } from '../../../ui';

export function NoMechanicsMessage(): ReactNode {
  const navigation = useNavigation();
  const permissions = usePermissions();

  const teamAction = permissions.has('team.manage') && {
    label: 'Добавить механика',
    onPress: () => navigation.navigate('EmployeeForm'),
  };
  const workingHoursAction = permissions.has('schedule.edit') && {
    label: 'Графики работы',
    onPress: () => navigation.navigate('WorkingHours'),
  };

  return (
    <StateMessage
      icon={UsersIcon}
      title="В расписании нет механиков"
      hint="Здесь появятся механики из команды и другие сотрудники, которым задан график."
      action={teamAction || workingHoursAction}
    />
  );
}
