import { saveTemplateSchema, type SaveTemplateInput } from '@domkrat/core/messages/schemas';
import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { getTemplateSettings } from '@domkrat/core/messages/templates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRows } from '../../../sync/useCache';
import { useSaveTemplateWrite } from './useMessageWrites';

interface TemplateForm extends SubmittableForm<SaveTemplateInput> {
  text: string;
  setSelection: (selection: { start: number; end: number }) => void;
  replaceText: (newText: string) => void;
  /** Replaces the selection with `token`, or appends it when the field was never focused. */
  insertToken: (token: string) => void;
}

export function useTemplateForm(template: TemplateName): TemplateForm {
  const savedText = getTemplateSettings(useRows('message_templates'), template).text;
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(saveTemplateSchema),
    defaultValues: { template, text: savedText },
  });
  const text = useWatch({ control, name: 'text' }) ?? '';
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const { sendWrite, isSending } = useSaveTemplateWrite();
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => exitForm());

  function replaceText(newText: string): void {
    setValue('text', newText, { shouldDirty: true, shouldValidate: true });
  }

  function insertToken(token: string): void {
    const { start, end } = selection ?? { start: text.length, end: text.length };

    replaceText(text.slice(0, start) + token + text.slice(end));
    setSelection({ start: start + token.length, end: start + token.length });
  }

  return { control, text, setSelection, replaceText, insertToken, submitForm, isSending };
}
