import type { ReactNode } from 'react';
import { MenuSection } from '../../../navigation/MenuSection';
import { useOrganisation } from '../../../sync/useCache';
import { ScrollContent, StackScreen } from '../../../ui';
import { settingsGroups } from '../model/settingsGroups';

export function SettingsScreen(): ReactNode {
  const organisation = useOrganisation();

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
