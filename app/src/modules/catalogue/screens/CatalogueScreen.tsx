import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImportAction } from '../../../navigation/useImportAction';
import { useHasPermission } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  ChipGroup,
  FloatingButton,
  NoMatchMessage,
  SearchField,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { PackageRow } from '../components/PackageRow';
import { ServiceRow } from '../components/ServiceRow';
import {
  SECTION_NAMES,
  useCatalogueSections,
  type SectionName,
} from '../hooks/useCatalogueSections';

const SECTIONS = {
  services: {
    label: 'Работы',
    emptyState: {
      icon: WrenchIcon,
      title: 'Прайс пока пуст',
      hint: 'Работы из прайса добавляются в заказ одним касанием.',
    },
    form: { screen: 'ServiceForm', entryLabel: 'Работа', actionLabel: 'Добавить работу' },
  },
  packages: {
    label: 'Комплексы',
    emptyState: {
      icon: StackIcon,
      title: 'Комплексов пока нет',
      hint: 'Комплекс добавляет в заказ сразу несколько работ и запчастей.',
    },
    form: { screen: 'PackageForm', entryLabel: 'Комплекс', actionLabel: 'Добавить комплекс' },
  },
  archive: {
    label: 'Архив',
    emptyState: {
      icon: ArchiveIcon,
      title: 'Архив пуст',
      hint: 'Здесь хранится то, что убрали из прайса.',
    },
    form: null,
  },
} as const;

export function CatalogueScreen(): ReactNode {
  const navigation = useNavigation();
  const canEdit = useHasPermission('stock.edit');
  const importAction = useImportAction('services');
  const [sectionName, setSectionName] = useState<SectionName>('services');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const entriesBySection = useCatalogueSections(deferredQuery);

  const entries = entriesBySection[sectionName];
  const isSectionEmpty = entries.length === 0 && deferredQuery === '';
  const { emptyState, form } = SECTIONS[sectionName];
  const createAction = canEdit &&
    form !== null && { label: form.actionLabel, onPress: () => navigation.navigate(form.screen) };
  const sectionOptions = SECTION_NAMES.map((value) => ({
    value,
    label: `${SECTIONS[value].label} ${entriesBySection[value].length}`,
  }));

  return (
    <StackScreen title="Прайс">
      <View style={styles.search}>
        <SearchField placeholder="Работа или комплекс" value={query} onChange={setQuery} />
      </View>
      <ChipGroup options={sectionOptions} value={sectionName} onChange={setSectionName} />
      <VirtualList
        key={sectionName}
        rows={entries}
        renderRow={(entry) =>
          'lines' in entry ? (
            <PackageRow servicePackage={entry} canEdit={canEdit} />
          ) : (
            <ServiceRow service={entry} canEdit={canEdit} />
          )
        }
        emptyState={
          isSectionEmpty ? (
            <StateMessage
              {...emptyState}
              action={createAction}
              secondaryAction={sectionName === 'services' && importAction}
            />
          ) : (
            <NoMatchMessage />
          )
        }
      />
      {createAction && !isSectionEmpty && (
        <FloatingButton
          label={form.entryLabel}
          accessibilityLabel={createAction.label}
          onPress={createAction.onPress}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
