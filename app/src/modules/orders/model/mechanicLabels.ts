import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { formatShortName } from '../../../common/formatShortName';

/** Formats as `Сергей Козлов`, or as `Сергей 60% · Денис 40%` for a shared line. */
export function formatMechanicShares(
  shares: readonly MechanicShare[],
  employees: readonly Pick<Employee, 'id' | 'name'>[],
): string {
  const allNames = employees.map(({ name }) => name);

  return joinDetails(
    shares.map(({ employee_id, share_pct }) => {
      const name = employees.find(({ id }) => id === employee_id)?.name ?? 'Сотрудник';

      return shares.length === 1
        ? name
        : `${formatShortName(name, allNames)}\u00A0${formatNumber(share_pct)}%`;
    }),
  );
}
