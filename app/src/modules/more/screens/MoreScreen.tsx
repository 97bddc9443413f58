import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { getRoleLabel } from '../../../common/enumLabels';
import { MORE_GROUP_TITLES } from '../../../navigation/menuGroups';
import { useMenuGroups } from '../../../navigation/useMenuGroups';
import { useThemeStore, type ThemePreference } from '../../../stores/themeStore';
import { useCurrentEmployee } from '../../../sync/useCache';
import { Button, ChipGroup, ScrollContent, Section, TabScreen, type Option } from '../../../ui';
import { usePendingProcedures } from '../../knowledge/hooks/usePendingProcedures';
import { OrganisationSwitchRow } from '../../organisations/components/OrganisationSwitchRow';
import { MenuGridSection } from '../components/MenuGridSection';
import { useOutboxEntries } from '../hooks/useOutbox';
import { useSignOut } from '../hooks/useSignOut';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Как в системе' },
  { value: 'light', label: 'Светлая' },
  { value: 'dark', label: 'Тёмная' },
];

export function MoreScreen(): ReactNode {
  const employee = useCurrentEmployee();
  const themePreference = useThemeStore((state) => state.preference);
  const signOut = useSignOut();
  const menuGroups = useMenuGroups(MORE_GROUP_TITLES);
  const badgeCounts = {
    KnowledgeBase: usePendingProcedures().length,
    Outbox: useOutboxEntries().length,
  };

  return (
    <TabScreen title="Ещё" subtitle={`${employee.name} · ${getRoleLabel(employee.role)}`}>
      <ScrollContent>
        <OrganisationSwitchRow />
        {menuGroups.map((group) => (
          <MenuGridSection key={group.title} group={group} badgeCounts={badgeCounts} />
        ))}
        <Section title="Тема">
          <ChipGroup
            layout="wrap"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={(preference) => useThemeStore.setState({ preference })}
          />
        </Section>
        <Button
          label="Выйти из приложения"
          variant="destructiveText"
          icon={SignOutIcon}
          onPress={signOut}
        />
      </ScrollContent>
    </TabScreen>
  );
}
