import type { Campaign } from '@domkrat/core/marketing/winbackSchemas';
import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';
import { useNavigation } from '@react-navigation/native';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { useState, type ReactNode } from 'react';
import { IconButton, OptionSheet, type Option } from '../../../ui';
import { SendCampaignSheet } from '../../marketing/components/SendCampaignSheet';
import { useClientSelection } from '../../marketing/hooks/useClientSelection';

const SEASON_OPTIONS: Option<TyreSeason>[] = [
  { value: 'summer', label: 'На летние шины', description: 'Всех, кто хранит летний комплект' },
  { value: 'winter', label: 'На зимние шины', description: 'Всех, кто хранит зимний комплект' },
];

export function InvitationButton(): ReactNode {
  const navigation = useNavigation();
  const [isChoosingSeason, setIsChoosingSeason] = useState(false);
  const { selectedIds, selectTyreOwners, clearSelection } = useClientSelection();

  function openCampaign({ id }: Campaign): void {
    clearSelection();
    navigation.navigate('Campaign', { campaignId: id });
  }

  return (
    <>
      <IconButton
        icon={MegaphoneIcon}
        label="Пригласить на шиномонтаж"
        onPress={() => setIsChoosingSeason(true)}
      />
      {isChoosingSeason && (
        <OptionSheet
          title="Пригласить на шиномонтаж"
          options={SEASON_OPTIONS}
          onSelect={selectTyreOwners}
          onClose={() => setIsChoosingSeason(false)}
        />
      )}
      {selectedIds.length > 0 && (
        <SendCampaignSheet
          template="tyre_invitation"
          clientIds={selectedIds}
          onSent={openCampaign}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
