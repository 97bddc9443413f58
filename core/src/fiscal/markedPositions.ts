import type { FiscalDocument, ReceiptContent, ReceiptPosition } from './schemas';

/** A refund or a correction repeats the codes of its sale, so only the sale can take another code. */
export function isOriginalSale(
  receipt: Pick<FiscalDocument, 'kind' | 'corrected_document_id'>,
): boolean {
  return receipt.kind === 'settlement' && !receipt.corrected_document_id;
}

function removeCode(position: ReceiptPosition): ReceiptPosition {
  const isExcisable = position.payment_object === 'exciseWithMarking';

  return {
    ...position,
    marking_code: undefined,
    payment_object: isExcisable ? 'exciseWithoutMarking' : 'commodityWithoutMarking',
  };
}

/** Returns a copy of `content` in which no position has one of `codes`. */
export function removePositionCodes(
  content: ReceiptContent,
  codes: readonly string[],
): ReceiptContent {
  const positions = content.positions.map((position) =>
    position.marking_code && codes.includes(position.marking_code)
      ? removeCode(position)
      : position,
  );
  return { ...content, positions };
}

/** Returns a copy of `content` with `newCode` in place of `code`. A null `newCode` removes it. */
export function replacePositionCode(
  content: ReceiptContent,
  code: string,
  newCode: string | null,
): ReceiptContent {
  if (newCode === null) {
    return removePositionCodes(content, [code]);
  }

  const positions = content.positions.map((position) =>
    position.marking_code === code ? { ...position, marking_code: newCode } : position,
  );
  return { ...content, positions };
}
