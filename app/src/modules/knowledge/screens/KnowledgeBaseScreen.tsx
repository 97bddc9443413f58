import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInterruptionLock } from '../../../stores/interruptionStore';
import { useHasPermission } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  ChipGroup,
  FloatingButton,
  NoMatchMessage,
  SearchField,
  Section,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { DocCard } from '../components/DocCard';
import { useDocSearch } from '../hooks/useDocSearch';
import { usePendingProcedures } from '../hooks/usePendingProcedures';
import { DOC_KIND_LABELS } from '../model/docLabels';
import { getSectionTitle } from '../model/docSearch';

export function KnowledgeBaseScreen(): ReactNode {
  const navigation = useNavigation();
  const canEdit = useHasPermission('knowledge.edit');
  const pendingProcedures = usePendingProcedures();
  const { docs, isEmpty, kind, kindOptions, setKind, query, setQuery } = useDocSearch();
  useInterruptionLock(useIsFocused());

  const labels = DOC_KIND_LABELS[kind];

  function openEditor(): void {
    navigation.navigate('DocEditor', { kind });
  }

  function renderDoc(doc: Doc, index: number): ReactElement {
    const card = <DocCard doc={doc} isPending={pendingProcedures.includes(doc)} />;
    const previousDoc = docs[index - 1];
    const startsSection = !previousDoc || getSectionTitle(previousDoc) !== getSectionTitle(doc);

    return startsSection ? <Section title={getSectionTitle(doc)}>{card}</Section> : card;
  }

  return (
    <StackScreen title="База знаний">
      <View style={styles.search}>
        <SearchField placeholder="Название или слова из текста" value={query} onChange={setQuery} />
      </View>
      <ChipGroup options={kindOptions} value={kind} onChange={setKind} />
      <VirtualList
        key={kind}
        rows={docs}
        renderRow={renderDoc}
        emptyState={
          isEmpty ? (
            <StateMessage
              icon={BookOpenTextIcon}
              title={labels.emptyTitle}
              hint={labels.emptyHint}
              action={canEdit && { label: labels.createLabel, onPress: openEditor }}
            />
          ) : (
            <NoMatchMessage />
          )
        }
      />
      {canEdit && !isEmpty && (
        <FloatingButton
          label={labels.name}
          accessibilityLabel={labels.createLabel}
          onPress={openEditor}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
