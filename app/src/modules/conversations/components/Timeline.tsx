import { formatRelativeDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateOfferTotal, type Recommendation } from '@domkrat/core/recommendations/schemas';
import { upperFirst } from 'es-toolkit';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ServerList } from '../../../api/useServerQuery';
import { useToday } from '../../../common/useNow';
import {
  CORNER_RADII,
  LIST_GAP,
  SCREEN_PADDING,
  TONE_COLORS,
  useThemeColors,
} from '../../../theme';
import {
  ErrorMessage,
  KeyboardSpacer,
  QueryContent,
  ScrollContent,
  SkeletonList,
  StateMessage,
  Text,
} from '../../../ui';
import type { TimelineEntry } from '../model/timeline';
import { InboundBubble, OutboundBubble } from './ConversationBubble';

interface Props {
  entries: TimelineEntry[];
  list: ServerList<unknown>;
  onReuseText?: (text: string) => void;
}

function AnswerLabel({
  recommendation: { status, offer },
}: {
  recommendation: Recommendation;
}): ReactNode {
  const isApproved = status === 'approved';
  const { foreground, background } = TONE_COLORS[isApproved ? 'success' : 'neutral'];

  return (
    <Text
      variant="caption"
      color={foreground}
      align="center"
      style={[styles.answer, { backgroundColor: useThemeColors()[background] }]}
    >
      {`${isApproved ? 'Клиент согласовал' : 'Клиент отказался'}: ${offer.name}, ${formatMoney(calculateOfferTotal(offer))}`}
    </Text>
  );
}

/** Opens at the newest entry and loads older pages as the user scrolls up. */
export function Timeline({ entries, list, onReuseText }: Props): ReactNode {
  const today = useToday();

  function renderEntry(entry: TimelineEntry): ReactElement {
    if (entry.kind === 'date') {
      return (
        <Text variant="detail" color="secondary" align="center">
          {upperFirst(formatRelativeDate(entry.date, today))}
        </Text>
      );
    }
    if (entry.kind === 'answer') {
      return <AnswerLabel recommendation={entry.recommendation} />;
    }
    return entry.message.direction === 'inbound' ? (
      <InboundBubble message={entry.message} />
    ) : (
      <OutboundBubble message={entry.message} onReuseText={onReuseText} />
    );
  }

  if (!entries.some((entry) => entry.kind === 'message')) {
    return (
      <ScrollContent>
        <QueryContent query={{ ...list, data: list.rows }}>
          {() => (
            <StateMessage
              icon={ChatCircleTextIcon}
              title="Переписки ещё нет"
              hint="Здесь появятся сообщения о заказах и ответы клиента."
            />
          )}
        </QueryContent>
      </ScrollContent>
    );
  }

  const isLoaded = list.rows !== undefined;
  const olderPageState = list.error ? (
    <ErrorMessage error={list.error} onRetry={isLoaded ? list.loadNextPage : list.refetch} />
  ) : (
    <SkeletonList rowCount={1} />
  );

  return (
    <FlatList
      inverted
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={KeyboardSpacer}
      ListFooterComponent={list.hasNextPage || !isLoaded ? olderPageState : null}
      onEndReached={list.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: LIST_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: LIST_GAP,
  },
  answer: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: CORNER_RADII.badge,
  },
});
