import type { EmployeeResponseCode } from '@domkrat/core/employees/contract';
import type { CodeMessages } from '../../../api/codeMessage';
import { formatPermissionList } from './permissionLabels';

export const employeeCodeMessages: CodeMessages<EmployeeResponseCode> = {
  login_in_use: ({ field }) =>
    `С ${field === 'email' ? 'этой почтой' : 'этим телефоном'} уже входит другой сотрудник.`,
  login_required: 'Укажите телефон или почту: без них сотрудник не сможет войти.',
  director_required: 'Это может сделать только директор.',
  permission_not_grantable: ({ permissions }) =>
    `Нельзя выдать права, которых нет у вас: ${formatPermissionList(permissions)}. Выключите их или обратитесь к директору.`,
  last_director: 'Это единственный директор. Сначала назначьте другого.',
};
