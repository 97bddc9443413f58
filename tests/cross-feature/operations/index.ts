import type { Operations } from '../step';
import { clientOperations } from './clients';
import { debtOperations } from './debts';
import { expenseOperations } from './expenses';
import { importOperations } from './imports';
import { lineOperations } from './lines';
import { markingOperations } from './marking';
import { networkOperations } from './network';
import { orderOperations } from './orders';
import { partOperations } from './parts';
import { paymentOperations } from './payments';
import { payrollOperations } from './payroll';
import { purchaseOperations } from './purchases';
import { recommendationOperations } from './recommendations';
import { refundOperations } from './refunds';
import { registerOperations } from './register';
import { shiftOperations } from './shifts';
import { stockOperations } from './stock';
import { supplierOperations } from './suppliers';
import { transferOperations } from './transfers';

export const OPERATIONS: Operations = {
  ...clientOperations,
  ...debtOperations,
  ...expenseOperations,
  ...importOperations,
  ...lineOperations,
  ...markingOperations,
  ...networkOperations,
  ...orderOperations,
  ...partOperations,
  ...paymentOperations,
  ...payrollOperations,
  ...purchaseOperations,
  ...recommendationOperations,
  ...refundOperations,
  ...registerOperations,
  ...shiftOperations,
  ...stockOperations,
  ...supplierOperations,
  ...transferOperations,
};
