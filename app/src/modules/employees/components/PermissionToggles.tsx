import {
  listUngrantablePermissions,
  setPermissionOverride,
  type EmployeeAccess,
} from '@domkrat/core/employees/permissionGrants';
import {
  IMPLIED_PERMISSIONS,
  resolvePermissions,
  type Permission,
  type PermissionOverrides,
} from '@domkrat/core/employees/permissions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentEmployee, useOrganisation } from '../../../sync/useCache';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Button, Column, ListCard, Notice, Row, Section, SwitchField, Text } from '../../../ui';
import { PERMISSION_GROUPS, PERMISSION_LABELS } from '../model/permissionLabels';

interface Props {
  /** Null for a new employee. */
  savedAccess: EmployeeAccess | null;
  access: EmployeeAccess;
  onChange: (overrides: PermissionOverrides) => void;
}

function PermissionToggle({
  permission,
  savedAccess,
  access,
  onChange,
}: Props & { permission: Permission }): ReactNode {
  const manager = useCurrentEmployee();
  const { till_mode } = useOrganisation();
  const { role } = access;
  const grantedPermissions = resolvePermissions(access, till_mode);
  const isGranted = grantedPermissions.has(permission);
  const isRoleDefault = resolvePermissions({ role, permissions: {} }, till_mode).has(permission);

  function getDisabledReason(): string | null {
    const impliedBy = IMPLIED_PERMISSIONS.find((rule) => rule.permission === permission)?.impliedBy;
    if (impliedBy && grantedPermissions.has(impliedBy)) {
      return `Входит в право «${PERMISSION_LABELS[impliedBy].title}»`;
    }
    if (isGranted) return null;

    const after = { role, permissions: setPermissionOverride(access, permission, true, till_mode) };
    if (!resolvePermissions(after, till_mode).has(permission)) {
      return 'Недоступно: кассу ведёт отдельный кассир';
    }

    const change = { before: savedAccess, after };
    return listUngrantablePermissions(manager, change, till_mode).includes(permission)
      ? 'Недоступно: у вас нет этого права'
      : null;
  }

  const disabledReason = getDisabledReason();

  return (
    <Column style={styles.toggle}>
      <SwitchField
        label={PERMISSION_LABELS[permission].title}
        hint={PERMISSION_LABELS[permission].description}
        value={isGranted}
        isDisabled={disabledReason !== null}
        onChange={(value) => onChange(setPermissionOverride(access, permission, value, till_mode))}
      />
      <Text variant="caption" color={isGranted === isRoleDefault ? 'secondary' : 'warning'}>
        {disabledReason ?? `По должности: ${isRoleDefault ? 'разрешено' : 'запрещено'}`}
      </Text>
    </Column>
  );
}

export function PermissionToggles(props: Props): ReactNode {
  if (props.access.role === 'director') {
    return <Notice tone="brand" message="У директора есть все права, ограничить их нельзя." />;
  }

  const resetButton = Object.keys(props.access.permissions).length > 0 && (
    <Button label="Сбросить" variant="text" size="small" onPress={() => props.onChange({})} />
  );

  return (
    <>
      <Row style={styles.header}>
        <Text fill variant="heading" role="heading">
          Права
        </Text>
        {resetButton}
      </Row>
      {PERMISSION_GROUPS.map(({ title, permissions }) => (
        <Section key={title} title={title}>
          <ListCard>
            {permissions.map((permission) => (
              <PermissionToggle key={permission} permission={permission} {...props} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  toggle: { paddingTop: 6, paddingBottom: 10 },
});
