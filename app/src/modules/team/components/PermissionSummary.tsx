import { PERMISSIONS, resolvePermissions } from '@domkrat/core/employees/permissions';
import type { Employee } from '@domkrat/core/employees/schemas';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { Badge, Card, Column, Row, Section, Text } from '../../../ui';
import { PERMISSION_LABELS } from '../../employees/model/permissionLabels';

const SUMMARY_GROUPS = [
  { title: 'По должности', tone: 'brand', isGranted: true, isRoleDefault: true },
  { title: 'Выданы дополнительно', tone: 'success', isGranted: true, isRoleDefault: false },
  { title: 'Сняты', tone: 'warning', isGranted: false, isRoleDefault: true },
] as const;

export function PermissionSummary({ employee }: { employee: Employee }): ReactNode {
  const { till_mode } = useOrganisation();
  const permissions = resolvePermissions(employee, till_mode);
  const roleDefaults = resolvePermissions({ role: employee.role, permissions: {} }, till_mode);

  function renderGroup(group: (typeof SUMMARY_GROUPS)[number]): ReactNode {
    const names = PERMISSIONS.filter(
      (name) =>
        permissions.has(name) === group.isGranted && roleDefaults.has(name) === group.isRoleDefault,
    );

    return (
      names.length > 0 && (
        <Column key={group.title} gap={6}>
          <Text variant="detail" color="secondary">
            {group.title}
          </Text>
          <Row wrap gap={6}>
            {names.map((name) => (
              <Badge key={name} label={PERMISSION_LABELS[name].title} tone={group.tone} />
            ))}
          </Row>
        </Column>
      )
    );
  }

  return (
    <Section title="Права">
      <Card gap={12}>
        {employee.role === 'director' ? (
          <Text>У директора есть все права</Text>
        ) : (
          SUMMARY_GROUPS.map(renderGroup)
        )}
      </Card>
    </Section>
  );
}
