import type { ResponseCode } from '@domkrat/core/api/codes';
import { authCodeMessages } from '../modules/auth/codeMessages';
import { boardCodeMessages } from '../modules/board/codeMessages';
import { clientCodeMessages } from '../modules/clients/codeMessages';
import { employeeCodeMessages } from '../modules/employees/codeMessages';
import { financeCodeMessages } from '../modules/finance/codeMessages';
import { fiscalCodeMessages } from '../modules/fiscal/codeMessages';
import { importCodeMessages } from '../modules/imports/codeMessages';
import { knowledgeCodeMessages } from '../modules/knowledge/codeMessages';
import { marketingCodeMessages } from '../modules/marketing/codeMessages';
import { mediaCodeMessages } from '../modules/media/codeMessages';
import { messageCodeMessages } from '../modules/messages/codeMessages';
import { orderCodeMessages } from '../modules/orders/codeMessages';
import { paymentCodeMessages } from '../modules/payments/codeMessages';
import { payrollCodeMessages } from '../modules/payroll/codeMessages';
import { recommendationCodeMessages } from '../modules/recommendations/codeMessages';
import { scheduleCodeMessages } from '../modules/schedule/codeMessages';
import { shiftCodeMessages } from '../modules/shifts/codeMessages';
import { stockCodeMessages } from '../modules/stock/codeMessages';
import { supplierCodeMessages } from '../modules/suppliers/codeMessages';
import { telephonyCodeMessages } from '../modules/telephony/codeMessages';
import type { LocalErrorCode } from './ApiError';
import type { CodeMessages } from './codeMessage';
import { generalCodeMessages } from './generalCodeMessages';

/** The Russian text of every error and warning code. */
export const codeMessages: CodeMessages<ResponseCode | LocalErrorCode> = {
  ...generalCodeMessages,
  ...authCodeMessages,
  ...boardCodeMessages,
  ...clientCodeMessages,
  ...employeeCodeMessages,
  ...financeCodeMessages,
  ...fiscalCodeMessages,
  ...importCodeMessages,
  ...knowledgeCodeMessages,
  ...marketingCodeMessages,
  ...mediaCodeMessages,
  ...messageCodeMessages,
  ...orderCodeMessages,
  ...paymentCodeMessages,
  ...payrollCodeMessages,
  ...recommendationCodeMessages,
  ...scheduleCodeMessages,
  ...shiftCodeMessages,
  ...stockCodeMessages,
  ...supplierCodeMessages,
  ...telephonyCodeMessages,
};
