import { bayFieldsSchema, type Bay } from '@domkrat/core/schedule/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { buildCreateBayRequest, buildUpdateBayRequest } from '../services/scheduleRequests';

interface BayForm {
  control: SchemaControl<typeof bayFieldsSchema>;
  isDirty: boolean;
  isSending: boolean;
  submitForm: () => Promise<void>;
  toggleArchived: (bay: Bay) => Promise<void>;
}

export function useBayForm(
  bay: Bay | undefined,
  defaultName: string,
  onSaved: () => void,
): BayForm {
  const fieldsWrite = useOnlineWrite((fields: z.output<typeof bayFieldsSchema>) =>
    bay ? buildUpdateBayRequest(bay.id, fields) : buildCreateBayRequest(fields),
  );
  const archiveWrite = useOnlineWrite(({ id, archived }: Pick<Bay, 'id' | 'archived'>) =>
    buildUpdateBayRequest(id, { archived }),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bayFieldsSchema),
    defaultValues: { name: bay?.name ?? defaultName },
  });
  const submitForm = useFormSubmit(handleSubmit, fieldsWrite.sendWrite, onSaved);

  async function toggleArchived({ id, archived }: Bay): Promise<void> {
    const isConfirmed =
      archived ||
      (await requestConfirmation({
        title: 'Убрать пост в архив?',
        message: 'Предстоящие записи сохранят время и механика, но останутся без поста.',
        confirmLabel: 'Убрать в архив',
        isDestructive: true,
      }));

    if (isConfirmed && (await archiveWrite.sendWrite({ id, archived: !archived }))) {
      onSaved();
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSending: fieldsWrite.isSending || archiveWrite.isSending,
    submitForm,
    toggleArchived,
  };
}
