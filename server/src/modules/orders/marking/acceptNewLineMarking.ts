import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { WriteContext } from '../../../context';
import { acceptCode } from './acceptCode';
import { assertNoExcessCodes, createRepeatedCodeError } from './codeChecks';
import { authoriseExemption } from './exemptions';

/** Checks the codes and exemptions of `lines`, which are built from `inputs` and not stored yet. */
export async function acceptNewLineMarking(
  context: WriteContext,
  lines: readonly OrderLine[],
  inputs: readonly NewLine[],
): Promise<void> {
  const linesByCode = new Map<string, OrderLine>();

  for (const [index, line] of lines.entries()) {
    for (const marking_code of line.marking_codes) {
      await acceptCode(context, line, { marking_code });

      const earlierLine = linesByCode.get(marking_code);
      if (earlierLine && !(isMeasuredUnit(earlierLine.unit) && isMeasuredUnit(line.unit))) {
        throw createRepeatedCodeError(marking_code);
      }
      linesByCode.set(marking_code, line);
    }
    assertNoExcessCodes(line);

    if (line.marking_exempt_qty > 0) {
      const reason = inputs[index]?.marking_exemption_reason;
      authoriseExemption(context, line, { qty: line.marking_exempt_qty, reason });
    }
  }
}
