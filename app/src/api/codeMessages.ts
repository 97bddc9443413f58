import type { ResponseCode } from '@domkrat/core/api/codes';
import { authCodeMessages } from '../modules/auth/model/codeMessages';
import { boardCodeMessages } from '../modules/board/model/codeMessages';
import { clientCodeMessages } from '../modules/clients/model/codeMessages';
import { employeeCodeMessages } from '../modules/employees/model/codeMessages';
import { financeCodeMessages } from '../modules/finance/model/codeMessages';
import { fiscalCodeMessages } from '../modules/fiscal/model/codeMessages';
import { importCodeMessages } from '../modules/imports/model/codeMessages';
import { knowledgeCodeMessages } from '../modules/knowledge/model/codeMessages';
import { marketingCodeMessages } from '../modules/marketing/model/codeMessages';
import { mediaCodeMessages } from '../modules/media/model/codeMessages';
import { messageCodeMessages } from '../modules/messages/model/codeMessages';
import { orderCodeMessages } from '../modules/orders/model/codeMessages';
import { paymentCodeMessages } from '../modules/payments/model/codeMessages';
import { payrollCodeMessages } from '../modules/payroll/model/codeMessages';
import { recommendationCodeMessages } from '../modules/recommendations/model/codeMessages';
import { scheduleCodeMessages } from '../modules/schedule/model/codeMessages';
import { shiftCodeMessages } from '../modules/shifts/model/codeMessages';
import { stockCodeMessages } from '../modules/stock/model/codeMessages';
import { supplierCodeMessages } from '../modules/suppliers/model/codeMessages';
import { telephonyCodeMessages } from '../modules/telephony/model/codeMessages';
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
