import { clientFieldsSchema, type Client, type ClientFields } from '@domkrat/core/clients/schemas';
import { phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { allowBlank, pickChangedFields } from '../../../common/formValues';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createClientOperation, updateClientOperation } from '../services/clientOperations';

const formSchema = clientFieldsSchema.extend({ phone: allowBlank(phoneSchema) });

interface ClientForm {
  control: SchemaControl<typeof formSchema>;
  /** Generated in advance for a new client. */
  id: string;
  typedPhone: string;
  submitForm: () => Promise<void>;
}

/** Edits `latestClient`, or creates a client when it is undefined. */
export function useClientForm(
  latestClient: Client | undefined,
  initialPhone: string | null | undefined,
): ClientForm {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [client] = useState(latestClient);
  const [id] = useState(() => client?.id ?? randomUUID());
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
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
  const exitForm = useFormExit(formState.isDirty);

  function saveClient(fields: ClientFields): Promise<boolean> {
    if (!client) {
      const messenger =
        !fields.phone && fields.messenger === 'whatsapp' ? 'none' : fields.messenger;
      return enqueueOperation(createClientOperation, { ...fields, id, messenger });
    }

    return enqueueOperation(updateClientOperation, {
      id,
      changed_fields: pickChangedFields(fields, client),
      base_revision: client.revision,
    });
  }

  function openNewClientCard(): void {
    navigation.dispatch(StackActions.replace('ClientCard', { clientId: id }));
  }

  const submitForm = useFormSubmit(handleSubmit, saveClient, () =>
    exitForm(client ? undefined : openNewClientCard),
  );

  return { control, id, typedPhone, submitForm };
}
