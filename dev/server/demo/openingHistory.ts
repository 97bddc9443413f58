import { addDays } from '@domkrat/core/common/localTime';
import { convertToKopecks } from '@domkrat/core/common/money';
import { getToday, type WriteContext } from '@domkrat/server/context';
import { recordPastOrders } from '@domkrat/server/modules/balances/pastOrders';
import { recordSupplierEntry } from '@domkrat/server/modules/suppliers/recordSupplierEntries';
import { createSupplier } from '@domkrat/server/modules/suppliers/supplierWrites';
import { FLEET_VEHICLES } from './fleet';

/** Adds what the shop imported from its previous program: the fleet's services and a supplier's debt. */
export async function createOpeningHistory(context: WriteContext): Promise<void> {
  await recordPastOrders(
    context,
    FLEET_VEHICLES.slice(0, 3).map(({ id, client_id, plate, mileage }, index) => ({
      import_key: plate,
      client_id,
      vehicle_id: id,
      date: addDays(getToday(context), index * 6 - 30),
      mileage: mileage - 60_000,
      lines: [
        { kind: 'service', name: 'Замена масла и фильтра', qty: 1, price: convertToKopecks(900) },
        {
          kind: 'goods',
          name: 'Масло моторное 5W-30',
          qty: 4,
          unit: 'liter',
          price: convertToKopecks(780),
        },
      ],
    })),
  );

  await recordSupplierEntry(context, {
    type: 'opening_debt',
    supplier_id: await createSupplier(context, { name: 'Шинный двор' }),
    amount: convertToKopecks(18_400),
    comment: 'По акту сверки',
  });
}
