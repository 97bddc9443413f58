import type { Campaign } from '@domkrat/core/marketing/winbackSchemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import { PagedList, StackScreen, StateMessage } from '../../../ui';
import { CampaignCard } from '../components/CampaignCard';

const PAGE_SIZE = 10;

export function CampaignListScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useServerList<Campaign>('/winback/campaigns', { limit: PAGE_SIZE });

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
