import { StackActions, useNavigation } from '@react-navigation/native';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactNode } from 'react';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { CampaignCard } from '../components/CampaignCard';
import { useCampaignList } from '../hooks/useMarketingQueries';

export function CampaignListScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useCampaignList();

  return (
    <StackScreen title="Рассылки">
      <PagedList
        list={list}
        renderRow={(campaign) => (
          <CampaignCard
            campaign={campaign}
            onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
          />
        )}
        emptyState={
          <StateMessage
            icon={MegaphoneIcon}
            title="Рассылок ещё не было"
            hint="Выберите клиентов в списке «Давно не были» и напишите им."
            action={{
              label: 'Выбрать клиентов',
              onPress: () => navigation.dispatch(StackActions.popTo('Winback')),
            }}
          />
        }
      />
    </StackScreen>
  );
}
