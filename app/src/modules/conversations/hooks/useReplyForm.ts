import { sendReplySchema, type SendReplyInput } from '@domkrat/core/messages/conversationSchemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useDraft } from '../../../drafts/useDraft';
import { buildSendReplyRequest } from '../services/conversationRequests';

const draftSchema = sendReplySchema.pick({ text: true });

export interface ReplyForm {
  text: string;
  setText: (text: string) => void;
  sendReply: () => Promise<void>;
  isSending: boolean;
}

/** Keeps the text until the server has it, also after leaving the screen or closing the app. */
export function useReplyForm(clientId: string): ReplyForm {
  const [text, setText] = useState('');
  const { sendWrite, isSending } = useOnlineWrite((body: SendReplyInput) =>
    buildSendReplyRequest(clientId, body),
  );
  const draft = useDraft({
    formName: `reply:${clientId}`,
    schema: draftSchema,
    values: { text },
    hasInput: text !== '',
    onRestore: (values) => setText(values.text),
  });

  const shouldRestore = text === '' && draft.offer !== undefined;
  const restoreDraft = useEffectEvent(() => draft.offer?.restoreDraft());
  useEffect(() => {
    if (shouldRestore) restoreDraft();
  }, [shouldRestore]);

  async function sendReply(): Promise<void> {
    if (await sendWrite({ id: draft.id, text })) {
      draft.restartDraft();
      // What was typed during the request stays in the field.
      setText((currentText) => currentText.replace(text, '').trimStart());
    }
  }

  return { text, setText, sendReply, isSending };
}
