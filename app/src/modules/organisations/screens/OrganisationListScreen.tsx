import type { ReactNode } from 'react';
import { useIsOnline } from '../../../sync/useCache';
import { Button, QueryContent, ScrollContent, StackScreen, Text } from '../../../ui';
import { OrganisationCard } from '../components/OrganisationCard';
import { useOrganisationList } from '../hooks/useOrganisationList';
import { useOrganisationSwitch } from '../hooks/useOrganisationSwitch';

export function OrganisationListScreen(): ReactNode {
  const query = useOrganisationList();
  const isOnline = useIsOnline();
  const { pendingOrgId, openOrganisation } = useOrganisationSwitch();

  return (
    <StackScreen title="Организации">
      <QueryContent query={query}>
        {(organisations) => (
          <ScrollContent>
            {organisations.map((organisation) => (
              <OrganisationCard key={organisation.org_id} organisation={organisation}>
                {!organisation.isCurrent && (
                  <Button
                    label="Перейти"
                    isDisabled={!isOnline}
                    isLoading={pendingOrgId === organisation.org_id}
                    onPress={() => openOrganisation(organisation)}
                  />
                )}
              </OrganisationCard>
            ))}
            <Text variant="detail" color="secondary">
              {isOnline
                ? 'Уведомления и виджеты показывают организацию, в которой вы сейчас.'
                : 'Для перехода нужен интернет. Цифры могли устареть.'}
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
