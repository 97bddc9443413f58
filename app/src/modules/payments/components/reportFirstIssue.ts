import type { z } from 'zod';
import { showToast } from '../../../stores/toastStore';

/** Repeats the first validation error as a toast, since its field may be scrolled out of view. */
export function reportFirstIssue(schema: z.ZodType, values: unknown): void {
  const issue = schema.safeParse(values).error?.issues[0];

  if (issue) {
    showToast('warning', issue.message);
  }
}
