import { convertToRoubles } from '@domkrat/core/common/money';
import type { RegisterState } from '../../../integrations/fiscalRegister/registerState';
import type { CashTask, DocumentTask, Operator } from '../../../integrations/fiscalRegister/tasks';
import {
  buildOperator,
  buildReceiptTask,
  type TaskContext,
  type TaskSource,
} from './buildReceiptTask';

export interface PlannedTask {
  task: DocumentTask;
  /** False when the task only prepares the register for the document. */
  completesDocument: boolean;
}

function buildCashTask(operator: Operator, signedAmount: number): CashTask {
  return {
    type: signedAmount > 0 ? 'cashIn' : 'cashOut',
    operator,
    cashSum: convertToRoubles(Math.abs(signedAmount)),
  };
}

/** The register rejects an outflow above its cash counter with error 80, so `cashIn` goes first. */
function planCashOutflow(task: DocumentTask, outflow: number, state: RegisterState): PlannedTask {
  const shortfall = outflow - state.cashAmount;

  return shortfall > 0
    ? { task: buildCashTask(task.operator, shortfall), completesDocument: false }
    : { task, completesDocument: true };
}

/** Returns the task that completes a shift report or a cash document, whatever the register's state. */
export function planCompletingTask(document: TaskSource): PlannedTask {
  const { kind, amount } = document;
  const operator = buildOperator(document.operator_role, document.operator_name);

  if (kind === 'opening_report' || kind === 'z_report') {
    const type = kind === 'z_report' ? 'closeShift' : 'openShift';
    return { task: { type, operator }, completesDocument: true };
  }
  const signedAmount = kind === 'cash_in' ? amount : -amount;
  return { task: buildCashTask(operator, signedAmount), completesDocument: true };
}

/**
 * Returns the next task that brings the register from `state` towards holding `document`, or null
 * for an opening report when the register's shift is already open with the float.
 */
export function planNextTask(
  context: Omit<TaskContext, 'ffdVersion'>,
  document: TaskSource,
  state: RegisterState,
): PlannedTask | null {
  const { kind, amount, content } = document;
  const operator = buildOperator(document.operator_role, document.operator_name);
  const isFloatSet = kind === 'opening_report' && state.cashAmount === amount;

  if (state.shiftState === 'closed') {
    return { task: { type: 'openShift', operator }, completesDocument: isFloatSet };
  }
  if (state.shiftState === 'expired' || kind === 'z_report') {
    return { task: { type: 'closeShift', operator }, completesDocument: kind === 'z_report' };
  }

  if (kind === 'opening_report') {
    return isFloatSet
      ? null
      : { task: buildCashTask(operator, amount - state.cashAmount), completesDocument: true };
  }
  if (kind === 'cash_in') {
    return { task: buildCashTask(operator, amount), completesDocument: true };
  }
  if (kind === 'cash_out') {
    return planCashOutflow(buildCashTask(operator, -amount), amount, state);
  }

  if (!content) {
    throw new Error(`Fiscal document ${document.id} of kind ${kind} has no content`);
  }
  const task = buildReceiptTask({ ...context, ffdVersion: state.ffdVersion }, document, content);
  return task.type.startsWith('sellReturn')
    ? planCashOutflow(task, content.tenders.cash, state)
    : { task, completesDocument: true };
}
