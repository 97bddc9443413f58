import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImportClient, listRowsByName } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

const HEADER = 'ФИО;Телефон;Гос. номер;Пробег;Согласие на рассылку';

let admin, importFile, exportFile;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
  ({ importFile, exportFile } = createImportClient(server, admin));
});

async function importClients(...rows) {
  return (await importFile('clients', [HEADER, ...rows].join('\n'))).data;
}

describe('client import', () => {
  it('creates one client for two rows of vehicles', async () => {
    await importClients(
      'Фёдоров Игорь;89001234567;h 845 bc 77',
      'Фёдоров Игорь;9001234567;А001АА96',
    );

    expect(await listRowsByName(admin, 'clients')).toMatchObject([{ phone: '+79001234567' }]);
    expect(await listRowsByName(admin, 'vehicles')).toMatchObject([
      { plate: 'А001АА96' },
      { plate: 'Н845ВС77' },
    ]);
  });

  it('recognises abbreviated titles', async () => {
    const { data } = await importFile('clients', 'ФИО;Конт. тел.;Марка а/м\nКим;89001234567;Kia');

    expect(data.column_mapping).toEqual({ name: 0, phone: 1, make: 2 });
  });

  it('reads the VIN «нет» as empty', async () => {
    await requireData(importFile('clients', 'ФИО;Госномер;VIN\nКим;А001АА96;нет'));

    expect(await listRowsByName(admin, 'vehicles')).toMatchObject([{ vin: '' }]);
  });

  it('joins the columns of a name', async () => {
    await requireData(importFile('clients', 'Имя;Отчество;Фамилия\nИгорь;Петрович;Фёдоров'));

    expect(await listRowsByName(admin, 'clients')).toMatchObject([
      { name: 'Фёдоров Игорь Петрович' },
    ]);
  });

  it.each([
    ['one phone under two names', 'Игорь;89001234567;Н845ВС77', 'Анна;89001234567;А001АА96'],
    ['one plate under two clients', 'Игорь;89001234567;Н845ВС77', 'Анна;89007654321;Н845ВС77'],
    ['a repeated row', 'Игорь;89001234567', 'Игорь;89001234567'],
  ])('reports %s', async (_description, firstRow, secondRow) => {
    expect((await importClients(firstRow, secondRow)).row_errors).toMatchObject([
      { row_number: 3, code: 'duplicate_row' },
    ]);
  });

  it('does not merge clients who share only a name', async () => {
    expect((await importClients('Сергей;;Н845ВС77', 'Сергей;;А001АА96')).created_count).toBe(2);
  });

  it('changes nothing when the file is imported again', async () => {
    const rows = ['Игорь;89001234567;Н845ВС77;;да', 'Сергей;;А001АА96', 'Анна'];
    await importClients(...rows);

    expect((await importClients(...rows)).unchanged_count).toBe(3);
  });

  it('does not lower a stored mileage', async () => {
    await importClients('Игорь;89001234567;Н845ВС77;120 000 км');

    await importClients('Игорь;89001234567;Н845ВС77;90000');

    expect(await listRowsByName(admin, 'vehicles')).toMatchObject([{ mileage: 120_000 }]);
  });

  it('imports an export back unchanged', async () => {
    await importClients(
      'Игорь;89001234567;Н845ВС77;1000;да',
      'Игорь;89001234567;AB-123-CD',
      'Анна',
    );
    await requireData(
      admin.post('/clients', { name: 'Игорь', phone: '89001234567', notes: 'Звонить\nутром' }),
    );

    const { data } = await importFile('clients', await exportFile('clients'));

    expect(data).toMatchObject({
      created_count: 0,
      updated_count: 0,
      unchanged_count: 3,
      row_errors: [],
    });
  });
});

describe('marketing consent', () => {
  it.each([
    ['15.01.2024', '2024-01-14T21:00:00.000Z'],
    ['ДА', expect.any(String)],
    ['нет', null],
    ['', null],
  ])('records the cell "%s"', async (cell, expectedTime) => {
    await importClients(`Игорь;89001234567;;;${cell}`);

    expect(await listRowsByName(admin, 'clients')).toMatchObject([
      { marketing_consent_at: expectedTime },
    ]);
  });

  it('does not restore a withdrawn consent', async () => {
    await importClients('Игорь;89001234567;;;да');
    const [client] = await listRowsByName(admin, 'clients');
    await requireData(admin.patch(`/clients/${client.id}`, { marketing_consent_at: null }));

    await importClients('Игорь;89001234567;;;да');

    expect(await listRowsByName(admin, 'clients')).toMatchObject([{ marketing_consent_at: null }]);
  });
});
