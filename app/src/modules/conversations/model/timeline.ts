import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type {
  ConversationMessage,
  InboundMessage,
} from '@domkrat/core/messages/conversationSchemas';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { groupBy, orderBy, uniqBy } from 'es-toolkit';

type TimelineEvent = { id: string; at: string } & (
  | { kind: 'message'; message: ConversationMessage }
  | { kind: 'answer'; recommendation: Recommendation }
);

export type TimelineEntry = TimelineEvent | { kind: 'date'; id: string; date: LocalDate };

export function convertInboundMessage(message: InboundMessage): ConversationMessage {
  return { ...message, direction: 'inbound' };
}

/** Returns the newest entry first, with each date after its events, for an inverted list. */
export function buildTimeline(
  messages: ConversationMessage[],
  recommendations: Recommendation[],
  timeZone: string,
): TimelineEntry[] {
  const events = [
    ...uniqBy(messages, ({ id }) => id).map((message): TimelineEvent => ({
      kind: 'message',
      id: message.id,
      at: message.at,
      message,
    })),
    ...recommendations.flatMap((recommendation): TimelineEvent[] => {
      const { id, status, answered_at } = recommendation;
      const isAnswered = status === 'approved' || status === 'declined';
      return isAnswered && answered_at
        ? [{ kind: 'answer', id, at: answered_at, recommendation }]
        : [];
    }),
  ];
  const eventsByDate = groupBy(orderBy(events, ['at'], ['desc']), ({ at }) =>
    getLocalDate(at, timeZone),
  );

  return Object.entries(eventsByDate).flatMap(([date, dateEvents]): TimelineEntry[] => [
    ...dateEvents,
    { kind: 'date', id: date, date },
  ]);
}
