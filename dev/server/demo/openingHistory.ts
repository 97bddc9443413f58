import { addDays } from '@domkrat/core/common/localTime';
import { convertToKopecks } from '@domkrat/core/common/money';
import { getToday, type WriteContext } from '@domkrat/server/context';
import { recordOpeningBalances } from '@domkrat/server/modules/balances/openingBalances';
import { recordPastOrders } from '@domkrat/server/modules/balances/pastOrders';
import { createClient } from '@domkrat/server/modules/clients/clientWrites';
import { recordSupplierEntry } from '@domkrat/server/modules/suppliers/recordSupplierEntries';
import { createSupplier } from '@domkrat/server/modules/suppliers/supplierWrites';
import { FLEET_VEHICLES } from './fleet';

async function createClientBalances(context: WriteContext): Promise<void> {
  await recordOpeningBalances(context, [
    {
      client_id: await createClient(context, { name: 'Воронин Станислав', phone: '+79075550131' }),
      debt: convertToKopecks(4300),
    },
    {
      client_id: await createClient(context, { name: 'Ларина Ольга', phone: '+79075550164' }),
      advance: convertToKopecks(2500),
      points: 640,
    },
  ]);
}

/** Adds what the shop imported from its previous program: balances and the fleet's past orders. */
export async function createOpeningHistory(context: WriteContext): Promise<void> {
  await createClientBalances(context);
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
