import { requireData, type TestEmployee } from './testClient';

export const PROCEDURE_FIELDS = {
  kind: 'procedure',
  title: 'Приёмка автомобиля',
  body: 'Осмотрите кузов **вместе с клиентом**.',
  requires_ack: true,
};

/** By default the procedure is required. */
export function createTestProcedure(author: TestEmployee, fields = {}) {
  return requireData(author.post('/docs', { ...PROCEDURE_FIELDS, ...fields }));
}

/** Returns the reader's acknowledgement of the highest version. */
export async function findAcknowledgement(
  director: TestEmployee,
  doc: { id: string },
  reader: { id: string },
) {
  const acknowledgements = await requireData(director.get(`/docs/${doc.id}/acknowledgements`));
  return acknowledgements.find(({ employee_id }) => employee_id === reader.id);
}
