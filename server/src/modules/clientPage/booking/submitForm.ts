import { z } from 'zod';
import { RequestError } from '../../../errors';
import { enforceLinkPostRate } from '../../../limits/enforceLinkPostRate';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import type { BookingPage } from '../../onlineBooking/bookingPage';
import { createRequest } from '../../onlineBooking/createRequest';
import { buildRequestPath } from '../../onlineBooking/visitorLinks';
import { MISSING_WORK_MESSAGE, submissionSchema, type Draft, type FormState } from './formInput';
import { listSelectedWork } from './formPage';

const REFUSALS_BY_STATUS: Record<number, FormState['refusal']> = {
  409: 'slot_taken',
  429: 'limit_reached',
  503: 'server_busy',
};

type Outcome = { requestPath: string } | { status: number; state: FormState };

export async function submitForm(
  page: BookingPage,
  draft: Draft,
  addressKey: string,
): Promise<Outcome> {
  const work = listSelectedWork(page, draft);
  if (work.length === 0 || work.length < draft.work.length) {
    const message =
      draft.work.length === 0 ? MISSING_WORK_MESSAGE : 'Список работ изменился. Проверьте выбор.';
    return { status: 422, state: { draft, errors: { work: [message] } } };
  }
  if (draft.intent === 'refresh') {
    return { status: 200, state: { draft } };
  }

  const submission = submissionSchema.safeParse(draft);
  if (!submission.success) {
    return { status: 422, state: { draft, errors: z.flattenError(submission.error).fieldErrors } };
  }

  const { services, organisation } = page.context;
  try {
    await enforceLinkPostRate(services, `${page.path}:${addressKey}`);
    const token = await runTenantWrite(services, organisation.id, (context) =>
      createRequest(context, { ...submission.data, work }, addressKey),
    );
    return { requestPath: buildRequestPath(token) };
  } catch (error) {
    if (error instanceof RequestError && error.status in REFUSALS_BY_STATUS) {
      return { status: error.status, state: { draft, refusal: REFUSALS_BY_STATUS[error.status] } };
    }
    throw error;
  }
}
