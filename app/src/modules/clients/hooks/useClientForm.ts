import { clientFieldsSchema, type Client, type ClientFields } from '@domkrat/core/clients/schemas';
import { phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { allowBlank, pickChangedFields } from '../../../common/formValues';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createClientOperation, updateClientOperation } from '../services/clientOperations';

const formSchema = clientFieldsSchema
  .partial()
  .required({ name: true, messenger: true, address: true, notes: true, marketing_consent_at: true })
  .extend({ phone: allowBlank(phoneSchema) });

interface ClientForm {
  control: SchemaControl<typeof formSchema>;
  /** Generated in advance for a new client. */
  id: string;
  typedPhone: string;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

/** Edits `latestClient`, or creates a client when it is undefined. */
export function useClientForm(
  latestClient: Client | undefined,
  initialPhone: string | null | undefined,
): ClientForm {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [client] = useState(latestClient);
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: client?.name ?? '',
      phone: initialPhone ? formatPhone(initialPhone) : '',
      messenger: client?.messenger ?? 'whatsapp',
      address: client?.address ?? '',
      notes: client?.notes ?? '',
      marketing_consent_at: client?.marketing_consent_at ?? null,
    },
  });
  const typedPhone = useWatch({ control, name: 'phone' });
  const draft = useFormDraft(
    { control, reset },
    { formName: 'client', record: client, schema: formSchema },
  );
  const id = client?.id ?? draft.id;
  const exitForm = useFormExit(formState.isDirty, draft.clearDraft);

  function saveClient(fields: Partial<ClientFields> & { name: string }): Promise<boolean> {
    if (!client) {
      const messenger =
        !fields.phone && fields.messenger === 'whatsapp' ? 'none' : fields.messenger;
      return enqueueOperation(createClientOperation, { ...fields, id, messenger });
    }

    return enqueueOperation(updateClientOperation, {
      id,
      changed_fields: pickChangedFields(fields, client),
      base_revision: draft.baseRevision,
    });
  }

  function openNewClientCard(): void {
    navigation.dispatch(StackActions.replace('ClientCard', { clientId: id }));
  }

  const submitForm = useFormSubmit(handleSubmit, saveClient, () =>
    exitForm(client ? undefined : openNewClientCard),
  );

  return { control, id, typedPhone, draftOffer: draft.offer, submitForm };
}
