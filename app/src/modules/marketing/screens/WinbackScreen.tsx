import { formatDayCount } from '@domkrat/core/common/dateFormat';
import type { Campaign } from '@domkrat/core/marketing/winbackSchemas';
import { useNavigation } from '@react-navigation/native';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Button, IconButton, PagedList, Row, StackScreen, StateMessage } from '../../../ui';
import { SendCampaignSheet } from '../components/SendCampaignSheet';
import { WinbackClientRow } from '../components/WinbackClientRow';
import { WinbackDaysSheet } from '../components/WinbackDaysSheet';
import { useClientSelection } from '../hooks/useClientSelection';
import { useWinbackClientList } from '../hooks/useMarketingQueries';
import { formatRecipientCount } from '../model/winbackLabels';

export function WinbackScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { winback_days } = useOrganisation();
  const list = useWinbackClientList();
  const { selectedIds, isLoading, toggleClient, selectLapsedClients, clearSelection } =
    useClientSelection();
  const [openSheet, setOpenSheet] = useState<'days' | 'send' | null>(null);

  const hasClients = !!list.rows?.length;
  const hasSelection = selectedIds.length > 0;

  function openCampaign({ id }: Campaign): void {
    setOpenSheet(null);
    clearSelection();
    navigation.navigate('Campaign', { campaignId: id });
  }

  const header = (
    <Row wrap justify="space-between">
      <Button
        label={`${formatDayCount(winback_days)} и дольше`}
        icon={SlidersHorizontalIcon}
        variant="outlined"
        size="small"
        onPress={() => setOpenSheet('days')}
      />
      {hasClients && (
        <Button
          label={hasSelection ? 'Снять выбор' : 'Выбрать всех'}
          variant="text"
          size="small"
          isLoading={isLoading}
          onPress={hasSelection ? clearSelection : selectLapsedClients}
        />
      )}
    </Row>
  );

  return (
    <StackScreen
      title="Давно не были"
      actions={
        <IconButton
          icon={ClockCounterClockwiseIcon}
          label="Рассылки"
          onPress={() => navigation.navigate('Campaigns')}
        />
      }
      footer={
        hasClients && (
          <Button
            label={
              hasSelection
                ? `Написать ${formatRecipientCount(selectedIds.length)}`
                : 'Выберите клиентов'
            }
            size="large"
            icon={PaperPlaneTiltIcon}
            isDisabled={!hasSelection}
            onPress={() => setOpenSheet('send')}
          />
        )
      }
    >
      <PagedList
        list={list}
        header={header}
        renderRow={(client) => (
          <WinbackClientRow
            client={client}
            today={today}
            isSelected={selectedIds.includes(client.id)}
            onToggle={toggleClient}
          />
        )}
        emptyState={
          <StateMessage
            icon={UsersIcon}
            title="Таких клиентов нет"
            hint={`Здесь появятся те, кто не приезжал ${formatDayCount(winback_days)}. Срок можно изменить выше.`}
          />
        }
      />
      {openSheet === 'days' && <WinbackDaysSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'send' && (
        <SendCampaignSheet
          template="winback"
          clientIds={selectedIds}
          onSent={openCampaign}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </StackScreen>
  );
}
