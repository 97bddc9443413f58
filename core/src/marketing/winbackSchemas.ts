import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { MESSAGE_FAILURE_REASONS } from '../messages/schemas';
import { organisationSettingsSchema } from '../organisations/settingsSchemas';
import { TYRE_SEASONS } from '../tyreStorage/schemas';

export const WINBACK_INTERVAL_DAYS = 30;
export const MAX_CAMPAIGN_SIZE = 2000;

export const CAMPAIGN_TEMPLATES = ['winback', 'tyre_invitation'] as const;
export type CampaignTemplate = (typeof CAMPAIGN_TEMPLATES)[number];

/** By descending precedence: a client gets the first reason that applies. */
export const SKIP_REASONS = [
  'not_listed',
  'no_tyre_set',
  'open_order',
  'future_booking',
  'no_consent',
  'recently_messaged',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const winbackSettingsSchema = organisationSettingsSchema.pick({ winback_days: true });

/** `id` is the client's id. */
export const winbackClientSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    last_visit_at: z.string().nullable(),
    skip_reason: z.enum(SKIP_REASONS).nullable(),
  })
  .meta({ id: 'WinbackClient' });
export type WinbackClient = z.output<typeof winbackClientSchema>;

export const winbackSelectionSchema = z.object({ client_ids: z.array(z.string()) });
export type WinbackSelection = z.output<typeof winbackSelectionSchema>;

export const tyreSelectionQuerySchema = z.object({ season: z.enum(TYRE_SEASONS) });

export const createCampaignSchema = z.object({
  client_ids: z
    .array(idSchema)
    .min(1, 'Выберите клиентов')
    .max(MAX_CAMPAIGN_SIZE, `Не больше ${MAX_CAMPAIGN_SIZE} клиентов за раз`),
  /** The default is `winback`. */
  template: z.enum(CAMPAIGN_TEMPLATES).optional(),
});

export const campaignSchema = z
  .object({
    id: z.string(),
    created_at: z.string(),
    queued_count: z.number(),
    sent_count: z.number(),
    failed_count: z.number(),
    /** The part of `failed_count` with `outcome_unknown`. */
    unconfirmed_count: z.number(),
    skipped_count: z.number(),
  })
  .meta({ id: 'WinbackCampaign' });
export type Campaign = z.output<typeof campaignSchema>;

/** A client who was skipped or whose message failed. `id` is the client's id. */
const unreachedClientSchema = z.object({
  id: z.string(),
  reason: z.enum([...SKIP_REASONS, ...MESSAGE_FAILURE_REASONS]),
});
export type UnreachedClient = z.output<typeof unreachedClientSchema>;

export const campaignDetailSchema = campaignSchema
  .extend({ unreached_clients: z.array(unreachedClientSchema) })
  .meta({ id: 'WinbackCampaignDetail' });
export type CampaignDetail = z.output<typeof campaignDetailSchema>;
