import type { ReactNode } from 'react';
import { SETTINGS_GROUP_TITLES } from '../../../navigation/menuGroups';
import { MenuSection } from '../../../navigation/MenuSection';
import { useMenuGroups } from '../../../navigation/useMenuGroups';
import { useOrganisation } from '../../../sync/useCache';
import { ScrollContent, StackScreen } from '../../../ui';

export function SettingsScreen(): ReactNode {
  const organisation = useOrganisation();
  const settingsGroups = useMenuGroups(SETTINGS_GROUP_TITLES);

  return (
    <StackScreen title="Настройки" subtitle={organisation.name}>
      <ScrollContent>
        {settingsGroups.map((group) => (
          <MenuSection key={group.title} group={group} />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
