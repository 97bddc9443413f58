import { requireData, type TestEmployee } from './testClient';

export async function createTestClientWithVehicle(
  employee: TestEmployee,
  clientFields = {},
  vehicleFields = {},
) {
  const client = await requireData(
    employee.post('/clients', { name: 'Фёдоров Игорь', phone: '+79001234567', ...clientFields }),
  );
  const vehicle = await requireData(
    employee.post('/vehicles', {
      client_id: client.id,
      plate: 'А123ВС77',
      make: 'Toyota',
      model: 'Camry',
      ...vehicleFields,
    }),
  );

  return { client, vehicle };
}
