import { formatDateTime, formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { getAttachmentLabel } from '@domkrat/core/messages/conversationLabels';
import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';
import type { MessageLog } from '@domkrat/core/messages/schemas';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { CORNER_RADII, createStylesHook, TONE_COLORS } from '../../../theme';
import { Button, Column, IconTile, Row, Text } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { MessageFailure } from '../../messages/components/MessageFailure';
import { getStatusAppearance } from '../../messages/model/messageLabels';

const ATTACHMENT_ICONS = { photo: ImageIcon, voice: MicrophoneIcon };

/** A message is listed under the date of its arrival, so a delayed one names its own date. */
function formatSendingTime({ at, sent_at }: InboundMessage, timeZone: string): string {
  const arrivalDate = getLocalDate(at, timeZone);
  return getLocalDate(sent_at, timeZone) === arrivalDate
    ? formatTime(sent_at, timeZone)
    : formatDateTime(sent_at, timeZone, arrivalDate);
}

export function InboundBubble({ message }: { message: InboundMessage }): ReactNode {
  const styles = useStyles();
  const { time_zone } = useOrganisation();
  const attachmentLabel = getAttachmentLabel(message.content_kind);
  const hasPhoto = message.photos.length > 0;

  return (
    <View style={[styles.bubble, styles.inbound]}>
      {hasPhoto && <PhotoStrip photoIds={message.photos} />}
      {!hasPhoto && attachmentLabel !== null && (
        <Row gap={10} style={styles.attachment}>
          <IconTile icon={getEnumEntry(ATTACHMENT_ICONS, message.content_kind, PaperclipIcon)} />
          <Column style={styles.attachmentText}>
            <Text variant="label">{attachmentLabel}</Text>
            <Text variant="detail" color="secondary">
              {message.content_kind === 'photo' ? 'Не загружено' : 'В приложении не открывается'}
            </Text>
          </Column>
        </Row>
      )}
      {message.text !== '' && <Text selectable>{message.text}</Text>}
      <Text variant="caption" color="secondary" align="right">
        {formatSendingTime(message, time_zone)}
      </Text>
    </View>
  );
}

interface OutboundProps {
  message: MessageLog;
  /** Puts the text of a failed reply back into the field. */
  onReuseText?: (text: string) => void;
}

export function OutboundBubble({ message, onReuseText }: OutboundProps): ReactNode {
  const styles = useStyles();
  const { time_zone } = useOrganisation();
  const author = useRow('employees', message.author_id);
  const { label, tone } = getStatusAppearance(message);
  const isRefusedReply =
    message.template === 'reply' &&
    message.status === 'failed' &&
    message.failure_reason !== 'outcome_unknown';

  return (
    <View
      style={[styles.bubble, styles.outbound, message.failure_reason !== null && styles.failed]}
    >
      <Text selectable>{message.text}</Text>
      <MessageFailure message={message} />
      {isRefusedReply && onReuseText && (
        <Button
          label="Написать ещё раз"
          variant="text"
          size="small"
          onPress={() => onReuseText(message.text)}
        />
      )}
      <Text
        variant="caption"
        color={tone === 'success' ? 'secondary' : TONE_COLORS[tone].foreground}
        align="right"
      >
        {joinDetails([author?.name, formatTime(message.at, time_zone), label])}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  inbound: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.surface },
  outbound: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.brandTint,
  },
  failed: { alignSelf: 'stretch', maxWidth: '100%', gap: 8 },
  attachment: { paddingVertical: 2 },
  attachmentText: { flexShrink: 1 },
}));
