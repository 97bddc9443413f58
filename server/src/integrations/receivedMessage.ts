import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';

/** A client's message in the form that both messengers are converted to. */
export interface ReceivedMessage extends Pick<
  InboundMessage,
  'channel' | 'sender_address' | 'sender_name' | 'content_kind' | 'text' | 'sent_at'
> {
  /** The same for each delivery of one message. */
  external_id: string;
  /** The messenger's id of the photo's file. */
  photo_file_id?: string;
}
