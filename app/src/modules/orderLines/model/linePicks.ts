import { subtractQuantity, sumQuantities } from '@domkrat/core/common/quantity';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { findOnlyMechanicId, type AssignedOrder } from '@domkrat/core/orders/listOrderMechanicIds';
import { hasOtherMechanic } from '@domkrat/core/orders/mechanicShares';
import { getLineKey, type PickerEntry } from '../../catalogue/model/pickerEntry';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';

function listMatchingLines(lines: readonly IdentifiedLine[], template: NewLine): IdentifiedLine[] {
  const key = getLineKey(template);
  return lines.filter((line) => getLineKey(line) === key);
}

/** A mechanic's new line is their own. Another employee's goes to the order's only mechanic. */
export function getDefaultMechanicId(
  employee: Pick<Employee, 'id' | 'role'>,
  order: AssignedOrder,
): string | null {
  return employee.role === 'mechanic' ? employee.id : findOnlyMechanicId(order);
}

function involvesColleague(line: IdentifiedLine, mechanicId: string | null): boolean {
  return mechanicId !== null && hasOtherMechanic(line, mechanicId);
}

/** An existing line gains quantity, unless it has another price or is another mechanic's. */
export function addPick(
  lines: readonly IdentifiedLine[],
  entry: PickerEntry,
  mechanicId: string | null,
  generateId: () => string,
): IdentifiedLine[] {
  const nextLines = [...lines];

  for (const template of entry.lines) {
    const line = listMatchingLines(nextLines, template).find(
      (candidate) =>
        candidate.price === template.price && !involvesColleague(candidate, mechanicId),
    );

    if (line) {
      nextLines[nextLines.indexOf(line)] = {
        ...line,
        qty: sumQuantities([line.qty, template.qty]),
      };
    } else {
      nextLines.push({ ...template, id: generateId(), mechanic_id: mechanicId });
    }
  }
  return nextLines;
}

/** Prefers the mechanic's own line, and never returns a colleague's service. */
function findRemovableLine(
  lines: IdentifiedLine[],
  mechanicId: string | null,
): IdentifiedLine | undefined {
  const removableLines = lines.filter(
    (line) => line.kind === 'goods' || !involvesColleague(line, mechanicId),
  );
  const ownLines = removableLines.filter((line) => line.mechanic_id === mechanicId);

  return ownLines.at(-1) ?? removableLines.at(-1);
}

/** Reverses one `addPick`. A line with no quantity left is removed. */
export function removePick(
  lines: readonly IdentifiedLine[],
  entry: PickerEntry,
  mechanicId: string | null,
): IdentifiedLine[] {
  const nextLines = [...lines];

  for (const template of entry.lines) {
    const line = findRemovableLine(listMatchingLines(nextLines, template), mechanicId);
    if (line) {
      nextLines[nextLines.indexOf(line)] = {
        ...line,
        qty: subtractQuantity(line.qty, template.qty),
      };
    }
  }
  return nextLines.filter((line) => line.qty > 0);
}

/** Returns the entry's quantity in the order; for a package, the number of complete sets. */
export function calculatePickedQty(lines: readonly IdentifiedLine[], entry: PickerEntry): number {
  const quantities = entry.lines.map((template) => {
    const qty = sumQuantities(listMatchingLines(lines, template).map((line) => line.qty));
    return entry.lines.length === 1 ? qty : Math.floor(qty / template.qty);
  });

  return Math.min(...quantities);
}
