import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { ScrollContent, StackScreen } from '../../../ui';
import { MenuSection } from '../../more/components/MenuSection';
import { settingsGroups } from '../settingsGroups';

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
