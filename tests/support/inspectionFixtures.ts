import { requireData, type TestEmployee } from './testClient';

/** Three checks. The first has a measurement and a service of 1,800 roubles. */
export async function createTestTemplate(director: TestEmployee) {
  const service = await requireData(
    director.post('/services', { name: 'Замена колодок', price: 180_000 }),
  );
  const checks = [
    { name: 'Колодки передние', measurement_unit: 'мм', service_id: service.id },
    { name: 'Диски передние' },
    { name: 'Тормозные шланги' },
  ];

  return requireData(
    director.post('/inspection-templates', {
      name: 'Осмотр тормозов',
      sections: [{ name: 'Тормоза', checks }],
    }),
  );
}

export function startTestInspection(
  employee: TestEmployee,
  order: { id: string },
  template: { id: string },
) {
  return requireData(
    employee.post('/inspections', { order_id: order.id, template_id: template.id }),
  );
}

export function updateTestCheck(employee: TestEmployee, check: { id: string }, fields: object) {
  return requireData(employee.patch(`/inspection-checks/${check.id}`, fields));
}

export function listStatuses(inspection: { checks: { status: string }[] }) {
  return inspection.checks.map((check) => check.status);
}

/** The inspection's only check is a finding without a recommendation. */
export async function createTestFinding(director: TestEmployee, order: { id: string }) {
  const sections = [{ name: 'Свет', checks: [{ name: 'Фары' }] }];
  const template = await requireData(
    director.post('/inspection-templates', { name: 'Осмотр света', sections }),
  );

  const { checks } = await startTestInspection(director, order, template);
  await updateTestCheck(director, checks[0], { status: 'warning' });
}
