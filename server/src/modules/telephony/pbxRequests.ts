// The webhook protocol of MegaFon, Kcell and other PBXs on the ITooLabs platform.
import { instantSchema, nameSchema } from '@domkrat/core/common/fieldSchemas';
import { normalizePhone } from '@domkrat/core/common/phone';
import { CALL_DIRECTIONS, type CallStatus } from '@domkrat/core/telephony/schemas';
import { z } from 'zod';
import type { CallRow } from '../../database/schema/telephony';

const MAX_DURATION_SECONDS = 1_000_000;

const STATUSES_BY_EVENT_TYPE = new Map<string, CallStatus>([
  ['INCOMING', 'ringing'],
  ['OUTGOING', 'ringing'],
  ['CANCELLED', 'cancelled'],
  ['ACCEPTED', 'in_progress'],
  ['TRANSFERRED', 'in_progress'],
  ['COMPLETED', 'completed'],
]);

export type CallUpdate = Pick<CallRow, 'pbx_call_id' | 'direction' | 'phone' | 'status'> &
  Partial<Pick<CallRow, 'started_at' | 'duration_seconds'>>;

/** Digits without a plus sign. A hidden or invalid number becomes null. */
const pbxPhoneSchema = z
  .union([z.string().max(50), z.number()])
  .nullish()
  .transform((digits) => normalizePhone(`${digits}`) ?? normalizePhone(`+${digits}`));

/** UTC in the basic ISO 8601 format, as `20260323T085626Z`. */
const pbxInstantSchema = z
  .string()
  .transform((text) =>
    text.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/, '$1-$2-$3T$4:$5:$6Z'),
  )
  .pipe(instantSchema);

export const pbxRequestSchema = z.looseObject({
  cmd: z.string().default(''),
  crm_token: z.string().default(''),
});

export const contactRequestSchema = z.object({ phone: pbxPhoneSchema });

/** Outputs undefined for an unknown event type. */
export const eventRequestSchema = z
  .object({
    callid: nameSchema,
    type: z.string().toUpperCase(),
    direction: z.enum(CALL_DIRECTIONS).optional(),
    phone: pbxPhoneSchema,
  })
  .transform(({ callid, type, direction, phone }): CallUpdate | undefined => {
    const status = STATUSES_BY_EVENT_TYPE.get(type);
    const defaultDirection = type === 'OUTGOING' ? 'out' : 'in';

    return (
      status && { pbx_call_id: callid, direction: direction ?? defaultDirection, phone, status }
    );
  });

export const historyRequestSchema = z
  .object({
    callid: nameSchema,
    type: z.enum(CALL_DIRECTIONS),
    status: z.string().toLowerCase(),
    phone: pbxPhoneSchema,
    start: pbxInstantSchema,
    duration: z.coerce.number().int().min(0).max(MAX_DURATION_SECONDS).default(0),
  })
  .transform(({ callid, type, status, phone, start, duration }): CallUpdate => ({
    pbx_call_id: callid,
    direction: type,
    phone,
    status: status === 'success' ? 'answered' : 'missed',
    started_at: start,
    duration_seconds: duration,
  }));
