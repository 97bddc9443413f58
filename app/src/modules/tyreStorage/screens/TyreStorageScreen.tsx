import { useNavigation } from '@react-navigation/native';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { TireIcon } from 'phosphor-react-native/src/icons/Tire';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow, useRows, useTable } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  Button,
  ChipGroup,
  NoMatchMessage,
  SearchField,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { InvitationButton } from '../components/InvitationButton';
import { LabelScannerSheet } from '../components/LabelScannerSheet';
import { TyreSetCard } from '../components/TyreSetCard';
import { groupTyreSets, searchTyreSets, type TyreSetSections } from '../model/tyreSetSearch';

const SECTION_NAMES = ['stored', 'overdue', 'closed'] as const;

const SECTIONS = {
  stored: {
    label: 'Хранятся',
    title: 'На хранении ничего нет',
    hint: 'Откройте заказ клиента и выберите в меню «Принять шины на хранение».',
  },
  overdue: {
    label: 'Срок вышел',
    title: 'Просроченных нет',
    hint: 'Здесь появятся комплекты, которые не забрали вовремя.',
  },
  closed: {
    label: 'Выданы',
    title: 'Недавно ничего не выдавали',
    hint: 'Более ранний комплект открывается по QR-коду с квитанции.',
  },
};

export function TyreStorageScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const canInvite = useHasPermission('marketing.manage');
  const client = useRow('clients', useRouteParams('TyreStorage')?.clientId);
  const tyreSets = useRows('tyre_sets');
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const [sectionName, setSectionName] = useState<keyof TyreSetSections>('stored');
  const [isScanning, setIsScanning] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const sections = useMemo(() => {
    const listedSets = tyreSets.filter((row) => !client || row.client_id === client.id);
    return groupTyreSets(searchTyreSets(listedSets, { clients, vehicles }, deferredQuery), today);
  }, [tyreSets, client, clients, vehicles, deferredQuery, today]);
  const sectionOptions = SECTION_NAMES.map((value) => ({
    value,
    label: `${SECTIONS[value].label} ${sections[value].length}`,
  }));
  const { title, hint } = SECTIONS[sectionName];

  function openScannedSet(tyreSetId: string): void {
    setIsScanning(false);
    navigation.navigate('TyreSet', { tyreSetId });
  }

  return (
    <StackScreen
      title="Хранение шин"
      subtitle={client?.name}
      actions={canInvite && !client && <InvitationButton />}
      footer={
        <Button
          label="Сканировать QR-код"
          icon={QrCodeIcon}
          size="large"
          onPress={() => setIsScanning(true)}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          placeholder="Госномер, номер, место, клиент"
          value={query}
          onChange={setQuery}
        />
      </View>
      <ChipGroup options={sectionOptions} value={sectionName} onChange={setSectionName} />
      <VirtualList
        key={sectionName}
        rows={sections[sectionName]}
        renderRow={(tyreSet) => <TyreSetCard tyreSet={tyreSet} today={today} />}
        emptyState={
          deferredQuery ? (
            <NoMatchMessage />
          ) : (
            <StateMessage icon={TireIcon} title={title} hint={hint} />
          )
        }
      />
      {isScanning && (
        <LabelScannerSheet onScanned={openScannedSet} onClose={() => setIsScanning(false)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
