import type { EmployeeResponseCode } from '@domkrat/core/employees/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const employeeCodeMessages: CodeMessages<EmployeeResponseCode> = {
  login_in_use: 'С этим телефоном или почтой уже входит другой сотрудник.',
};
