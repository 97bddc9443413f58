import { hasPermission, type PermissionRequirement } from '@domkrat/core/employees/permissions';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePermissions } from '../sync/useCache';
import type { Tone } from '../theme';
import { Badge, ListCard, ListRow, Section, type IconComponent } from '../ui';
import type { RouteParams } from './routeParams';

export interface MenuEntry {
  screen: keyof RouteParams;
  params?: object;
  title: string;
  subtitle?: string;
  icon: IconComponent;
  iconTone?: Tone;
  permission?: PermissionRequirement;
}

export interface MenuGroup {
  title: string;
  entries: MenuEntry[];
}

interface Props {
  group: MenuGroup;
  badgeCounts?: Partial<Record<keyof RouteParams, number>>;
}

/** Omits the entries that the employee may not open, and itself when none is left. */
export function MenuSection({ group, badgeCounts = {} }: Props): ReactNode {
  const navigation = useNavigation();
  const permissions = usePermissions();
  const entries = group.entries.filter(({ permission = 'authenticated' }) =>
    hasPermission(permissions, permission),
  );
  if (entries.length === 0) {
    return null;
  }

  return (
    <Section title={group.title}>
      <ListCard>
        {entries.map(({ screen, params, title, subtitle, icon, iconTone }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            icon={icon}
            iconTone={iconTone}
            trailing={
              badgeCounts[screen] ? (
                <Badge tone="error" label={String(badgeCounts[screen])} />
              ) : undefined
            }
            onPress={() => navigation.dispatch(CommonActions.navigate(screen, params))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
