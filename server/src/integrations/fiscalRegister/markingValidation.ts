import { SECOND_MS } from '@domkrat/core/common/localTime';
import { z } from 'zod';
import { driverErrorSchema, type RegisterClient } from './registerClient';
import { convertDriverError, RegisterError } from './registerErrors';
import { runRepeatableTask } from './taskPolling';
import type { MarkingParams, PositionItem, ReceiptTask, ValidationParams } from './tasks';

/** How long the register waits for the marking system's answer about one code. */
const ONLINE_CHECK_TIMEOUT_MS = 3 * SECOND_MS;

const checkSchema = z.object({
  driverError: driverErrorSchema.nullish(),
  itemInfoCheckResult: z.record(z.string(), z.boolean()).nullish(),
});

type MarkedPosition = PositionItem & { imcParams: MarkingParams };

export class RejectedCodesError extends RegisterError {
  constructor(
    readonly rejectedCodes: string[],
    detail: string | null,
  ) {
    super('marking_code_rejected', `The register rejected ${rejectedCodes.length} codes`, detail);
  }
}

export function listMarkedPositions({ items }: ReceiptTask): MarkedPosition[] {
  return items.filter((item): item is MarkedPosition => 'imcParams' in item && !!item.imcParams);
}

function buildValidationParams(position: MarkedPosition): ValidationParams {
  const { imcParams, quantity, measurementUnit } = position;

  return imcParams.itemEstimatedStatus.startsWith('itemDry')
    ? { ...imcParams, itemQuantity: quantity, itemUnits: measurementUnit }
    : imcParams;
}

function assertNoCodeRejected(
  positions: MarkedPosition[],
  checks: z.output<typeof checkSchema>[],
): void {
  const rejections = positions.flatMap(({ imcParams }, index) => {
    const driverError = checks[index]?.driverError;
    const error = driverError && convertDriverError(driverError);
    const code = Buffer.from(imcParams.imc, 'base64').toString();

    return error?.reason === 'marking_code_rejected' ? [{ code, detail: error.detail }] : [];
  });

  if (rejections[0]) {
    throw new RejectedCodesError(
      rejections.map(({ code }) => code),
      rejections[0].detail,
    );
  }
}

/**
 * Has the fiscal storage check the codes of `task`, and returns the task with the results. This is
 * a separate request because a correction receipt cannot ask for the check, and because only its
 * result tells which code is wrong. It stores no document, so it is safe to repeat.
 */
export async function validateMarkingCodes(
  register: RegisterClient,
  task: ReceiptTask,
): Promise<ReceiptTask> {
  const checkedTask = structuredClone(task);
  const positions = listMarkedPositions(checkedTask);
  if (positions.length === 0) {
    return task;
  }

  await runRepeatableTask(register, { type: 'clearMarkingCodeValidationResult' });
  const params = positions.map(buildValidationParams);
  const result = await runRepeatableTask(
    register,
    { type: 'validateMarks', timeout: ONLINE_CHECK_TIMEOUT_MS, params },
    ONLINE_CHECK_TIMEOUT_MS * params.length,
  );
  const checks = z.array(checkSchema).safeParse(result).data ?? [];
  assertNoCodeRejected(positions, checks);

  for (const [index, { imcParams }] of positions.entries()) {
    const checkResult = checks[index]?.itemInfoCheckResult;
    if (!checkResult) {
      throw new RegisterError('marking_unavailable', `Code ${index} has no itemInfoCheckResult`);
    }
    imcParams.itemInfoCheckResult = checkResult;
  }
  return checkedTask;
}
