import { getClientDirectory, searchClients } from './clientDirectory';

const belov = { id: 'belov', name: 'Белов' };
const orlov = { id: 'orlov', name: 'Орлов' };
const camry = { id: 'camry', client_id: 'belov', plate: 'Н845ВС77' };

function buildTable(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Builds the directory of Belov, his Camry and Orlov, then updates it to the given rows. */
function updateDirectory(clients, vehicles) {
  getClientDirectory(buildTable([belov, orlov]), buildTable([camry]));
  return getClientDirectory(buildTable(clients), buildTable(vehicles));
}

function listIds(entries) {
  return entries.map(({ id }) => id);
}

describe('getClientDirectory', () => {
  it('moves a renamed client to its sorted position', () => {
    const directory = updateDirectory([{ ...belov, name: 'Юдин' }, orlov], [camry]);

    expect(listIds(directory)).toEqual(['orlov', 'belov']);
  });

  it('keeps the vehicles of an edited client', () => {
    const directory = updateDirectory([{ ...belov, name: 'Юдин' }, orlov], [camry]);

    expect(listIds(searchClients(directory, '845'))).toEqual(['belov']);
  });

  it('inserts a new client at its sorted position', () => {
    const directory = updateDirectory([belov, orlov, { id: 'gusev', name: 'Гусев' }], [camry]);

    expect(listIds(directory)).toEqual(['belov', 'gusev', 'orlov']);
  });

  it('orders clients with equal names by id', () => {
    const directory = updateDirectory([belov, { ...orlov, name: 'Белов' }], [camry]);

    expect(listIds(directory)).toEqual(['belov', 'orlov']);
  });

  it('drops a deleted client', () => {
    expect(listIds(updateDirectory([orlov], []))).toEqual(['orlov']);
  });

  it('finds a transferred vehicle only under its new owner', () => {
    const directory = updateDirectory([belov, orlov], [{ ...camry, client_id: 'orlov' }]);

    expect(listIds(searchClients(directory, '845'))).toEqual(['orlov']);
  });

  it('lists a vehicle that was added before its client', () => {
    const vehicles = buildTable([camry]);
    getClientDirectory(buildTable([orlov]), vehicles);

    const directory = getClientDirectory(buildTable([orlov, belov]), vehicles);

    expect(listIds(searchClients(directory, '845'))).toEqual(['belov']);
  });

  it('drops an archived vehicle', () => {
    const directory = updateDirectory([belov, orlov], [{ ...camry, archived: true }]);

    expect(searchClients(directory, '845')).toEqual([]);
  });

  it('returns the same array while no row changes', () => {
    const directory = updateDirectory([belov, orlov], [camry]);

    expect(updateDirectory([belov, orlov], [camry])).toBe(directory);
  });
});

describe('searchClients', () => {
  const company = { ...belov, tax_id: '1234567894', extra_phones: ['+79005550011'] };
  const clients = [company, { ...orlov, phone: null, phone_suffix: '7702' }];
  const vehicles = [{ ...camry, make: 'Toyota', model: 'Camry XV70' }];

  it.each([
    ['the Russian spelling of a model', 'камри', 'belov'],
    ['the Russian spelling of a make and a model', 'тойота камри', 'belov'],
    ['tax_id', '1234567894', 'belov'],
    ['an extra phone', '8 900 555-00-11', 'belov'],
    ['phone_suffix', '77-02', 'orlov'],
  ])('matches %s', (_title, query, expectedId) => {
    expect(listIds(searchClients(updateDirectory(clients, vehicles), query))).toEqual([expectedId]);
  });
});
