import { expect } from 'vitest';
import { formatCsv } from '../../support/deliveryNoteFixtures';
import { createImportClient } from '../../support/importFixtures';
import { requireData } from '../../support/testClient';
import { createTestSession } from '../../support/testOrganisation';
import { listByName, pickClient, pickItem } from '../records';
import type { Operations, Step } from '../step';

async function importRows({ server, actors }: Step, entityType: string, rows: unknown[][]) {
  const { login, phone } = actors.director;
  const { importFile } = createImportClient(server, await createTestSession(server, login));

  expect(await requireData(importFile(entityType, formatCsv(rows)))).toMatchObject({
    rejected_count: 0,
  });
  await phone.refreshCache();
}

function getIdByName(table, name: string) {
  return listByName(table).find((row) => row.name === name).id;
}

// Each import starts a parser process, so it runs once.
export const importOperations: Operations = {
  importClients: {
    roles: ['director'],
    weight: 0,
    async run(step) {
      const [debtor, payer] = [1, 2].map(() => `Клиент ${step.generateNumber()}`);
      await importRows(step, 'clients', [
        ['ФИО', 'Долг', 'Аванс', 'Баллы'],
        [debtor, '1500,50', '', 1200],
        [payer, '', 7000, ''],
      ]);

      const { clients } = step.getTables();
      const account = 'opening_client_debt';
      step.model.recordEntry({ account, ownerId: getIdByName(clients, debtor), amount: 150_050 });
      step.model.recordEntry({ account, ownerId: getIdByName(clients, payer), amount: -700_000 });
    },
  },

  importSuppliers: {
    roles: ['director'],
    weight: 0,
    async run(step) {
      await importRows(step, 'suppliers', [
        ['Поставщик', 'Долг'],
        ['Шинторг', 4200],
      ]);

      const ownerId = getIdByName(step.getTables().suppliers, 'Шинторг');
      step.model.recordEntry({ account: 'opening_supplier_debt', ownerId, amount: 420_000 });
    },
  },

  /** Adds opening stock, and reprices that of an item which may already be sold. */
  importItems: {
    roles: ['director'],
    weight: 0,
    run: (step) =>
      importRows(step, 'items', [
        ['Наименование', 'Цена', 'Закупочная цена', 'Остаток'],
        ['Свеча зажигания', 450, '310,50', 6],
        [pickItem(step).name, 990, 777, 3],
      ]),
  },

  importPastOrders: {
    roles: ['director'],
    weight: 0,
    run: (step) =>
      importRows(step, 'orders', [
        ['Дата', 'Клиент', 'Наименование', 'Сумма'],
        ['10.01.2027', pickClient(step).name, pickItem(step).name, 640],
      ]),
  },
};
