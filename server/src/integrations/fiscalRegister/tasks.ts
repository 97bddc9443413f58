// The JSON tasks of ATOL Web Requests. Sums are roubles.

export type ReceiptTaskType = 'sell' | 'sellReturn' | 'sellCorrection' | 'sellReturnCorrection';

export interface Operator {
  name: string;
}

export interface MarkingParams {
  imcType: 'auto';
  /** The whole code in base64, with its group separators. */
  imc: string;
  /** FFD tag 2003. */
  itemEstimatedStatus: 'itemPieceSold' | 'itemPieceReturn' | 'itemDryForSale' | 'itemDryReturn';
  imcModeProcessing: 0;
  /** FFD tag 2106, as `validateMarks` returned it. */
  itemInfoCheckResult?: Record<string, boolean>;
}

export interface ValidationParams extends MarkingParams {
  itemQuantity?: number;
  itemUnits?: string;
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
  imcParams?: MarkingParams;
  countryCode?: string;
  customsDeclaration?: string;
}

/** FFD tag 1084. The fiscal storage keeps it, so it identifies a receipt whose result was lost. */
export interface UserAttributeItem {
  type: 'userAttribute';
  name: string;
  value: string;
  print: boolean;
}

/** FFD tag 1192: the fiscal sign of the receipt that is corrected. */
export interface AdditionalAttributeItem {
  type: 'additionalAttribute';
  value: string;
}

export interface ReceiptTask {
  type: ReceiptTaskType;
  taxationType: string;
  operator: Operator;
  clientInfo?: { emailOrPhone?: string; name?: string; vatin?: string };
  items: (PositionItem | UserAttributeItem | AdditionalAttributeItem)[];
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
  | { type: 'validateMarks'; timeout: number; params: ValidationParams[] }
  | { type: 'continuePrint' | 'getShiftStatus' | 'clearMarkingCodeValidationResult' };
