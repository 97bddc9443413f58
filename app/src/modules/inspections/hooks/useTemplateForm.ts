import {
  templateFieldsSchema,
  type InspectionTemplate,
  type TemplateFields,
} from '@domkrat/core/inspections/templateSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { Draft } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createTemplateOperation, updateTemplateOperation } from '../services/templateOperations';

export type TemplateControl = Control<
  z.input<typeof templateFieldsSchema>,
  unknown,
  TemplateFields
>;

interface TemplateForm {
  control: TemplateControl;
  draft: Draft;
  /** An error of the whole list, or the hint that a section has one. */
  sectionsError: string | undefined;
  submitForm: () => Promise<void>;
  setArchived: (id: string, isArchived: boolean) => Promise<boolean>;
}

export function useTemplateForm(template: InspectionTemplate | undefined): TemplateForm {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialTemplate] = useState(template);
  const enqueueOperation = useEnqueueOperation();
  const form = useForm({
    resolver: zodResolver(templateFieldsSchema),
    defaultValues: {
      name: initialTemplate?.name ?? '',
      sections: initialTemplate?.sections ?? [{ name: '', checks: [] }],
    },
  });
  const { isDirty, errors } = form.formState;
  const draft = useFormDraft(form, {
    formName: 'inspection-template',
    schema: templateFieldsSchema,
    record: initialTemplate,
  });
  const exitForm = useFormExit(isDirty, draft.clearDraft);

  async function saveTemplate(fields: TemplateFields): Promise<boolean> {
    if (!initialTemplate) {
      return enqueueOperation(createTemplateOperation, { ...fields, id: draft.id });
    }

    const changed_fields = pickChangedFields(fields, initialTemplate);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateTemplateOperation, {
      id: initialTemplate.id,
      changed_fields,
      base_revision: initialTemplate.revision,
    });
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveTemplate, () => exitForm());

  return {
    control: form.control,
    draft,
    sectionsError:
      errors.sections &&
      (errors.sections.root?.message ?? errors.sections.message ?? 'Проверьте отмеченные разделы'),
    submitForm,
    setArchived: (id, archived) =>
      enqueueOperation(updateTemplateOperation, { id, changed_fields: { archived } }),
  };
}
