// The JSON tasks of ATOL Web Requests. Sums are roubles.

export type ReceiptTaskType = 'sell' | 'sellReturn' | 'sellCorrection' | 'sellReturnCorrection';

export interface Operator {
  name: string;
}

export interface PositionItem {
  type: 'position';
  name: string;
  price: number;
  quantity: number;
  amount: number;
  measurementUnit: string;
  paymentMethod: string;
  paymentObject: string;
  tax: { type: string };
}

/** FFD tag 1084. The fiscal storage keeps it, so it identifies a receipt whose result was lost. */
export interface UserAttributeItem {
  type: 'userAttribute';
  name: string;
  value: string;
  print: boolean;
}

export interface ReceiptTask {
  type: ReceiptTaskType;
  taxationType: string;
  operator: Operator;
  clientInfo?: { emailOrPhone: string };
  items: (PositionItem | UserAttributeItem)[];
  payments: { type: string; sum: number }[];
  total: number;
  correctionType?: 'self';
  /** As `2027.01.15`. */
  correctionBaseDate?: string;
}

export interface ShiftTask {
  type: 'openShift' | 'closeShift';
  operator: Operator;
}

export interface CashTask {
  type: 'cashIn' | 'cashOut';
  operator: Operator;
  cashSum: number;
}

/** A task that must be executed at most once. */
export type DocumentTask = ReceiptTask | ShiftTask | CashTask;

/** A task that is safe to repeat. */
export type RepeatableTask =
  | { type: 'reportX'; operator: Operator }
  | { type: 'getFnDocument'; fiscalDocumentNumber: number }
  | { type: 'continuePrint' | 'getShiftStatus' };
