import type { ModuleContract } from '../api/moduleContract';

export const deliveryNoteContract = {
  responseCodes: [
    'delivery_note_unsupported',
    'delivery_note_line_invalid',
    'delivery_note_number_ambiguous',
    'delivery_note_too_long',
  ],
  syncedTables: {},
} as const satisfies ModuleContract;

export type DeliveryNoteResponseCode = (typeof deliveryNoteContract.responseCodes)[number];

/** `details.reason` of `delivery_note_unsupported`. */
export type UnsupportedReason =
  | 'pdf_or_image'
  | 'archive'
  | 'malformed_xml'
  | 'other_xml'
  | 'buyer_reply'
  | 'adjustment'
  | 'foreign_currency'
  | 'discount_without_total'
  | 'no_lines';
