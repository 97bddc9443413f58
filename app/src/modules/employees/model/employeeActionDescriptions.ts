import type { Details } from '@domkrat/core/api/envelope';
import { formatPhone } from '@domkrat/core/common/phone';
import { ROLE_LABELS } from '@domkrat/core/employees/permissions';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName, getLabel } from '../../../common/detailValues';
import { formatPermissionList } from './permissionLabels';

function describePermissionChanges(details: Details): (string | false)[] {
  const grantedText = formatPermissionList(details.granted_permissions);
  const revokedText = formatPermissionList(details.revoked_permissions);

  return [
    grantedText !== '' && `Выдано: ${grantedText}`,
    revokedText !== '' && `Снято: ${revokedText}`,
  ];
}

export const employeeActionDescriptions: ActionDescriptions = {
  'employee.created': [
    'Добавлен сотрудник',
    (details) => [
      `${String(details.name)}, ${getLabel(ROLE_LABELS, details.role).toLowerCase()}`,
      ...describePermissionChanges(details),
    ],
  ],
  'employee.renamed': [
    'Изменено имя сотрудника',
    ({ previous_name, name }) => [`${String(previous_name)} → ${String(name)}`],
  ],
  'employee.login_changed': [
    'Изменены данные для входа',
    ({ name, phone, email }) => [
      String(name),
      typeof phone === 'string' && `Телефон: ${formatPhone(phone)}`,
      typeof email === 'string' && `Почта: ${email}`,
    ],
  ],
  'employee.access_changed': [
    'Изменены права',
    ({ name, previous_role, role, ...permissionChanges }) => [
      String(name),
      role !== previous_role &&
        `${getLabel(ROLE_LABELS, previous_role)} → ${getLabel(ROLE_LABELS, role)}`,
      ...describePermissionChanges(permissionChanges),
    ],
  ],
  'employee.pay_terms_changed': ['Изменены условия оплаты', describeName],
  'employee.deactivated': ['Закрыт доступ', describeName],
  'employee.reactivated': ['Возвращён доступ', describeName],
  'device.signed_out': [
    'Отключено устройство',
    ({ name, device_name }) => [String(name), device_name !== '' && String(device_name)],
  ],
};
