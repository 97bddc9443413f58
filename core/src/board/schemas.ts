import { z } from 'zod';

export const SYSTEM_STATUSES = ['intake', 'in_progress', 'ready', 'handed_over', 'custom'] as const;
export type SystemStatus = (typeof SYSTEM_STATUSES)[number];

export const boardColumnSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    position: z.number(),
    system_status: z.enum(SYSTEM_STATUSES),
    revision: z.number(),
  })
  .meta({ id: 'BoardColumn' });
export type BoardColumn = z.output<typeof boardColumnSchema>;
