import type { Client } from '@domkrat/core/clients/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  buildClientFields,
  buildClientFormValues,
  clientFormSchema,
  pickClientChanges,
  resetCompanyValues,
  type ClientFormValues,
} from '../model/clientFormValues';
import { createClientOperation, updateClientOperation } from '../services/clientOperations';

export type ClientFormControl = SchemaControl<typeof clientFormSchema>;
type ParsedValues = z.output<typeof clientFormSchema>;

interface ClientForm {
  control: ClientFormControl;
  /** Generated in advance for a new client. */
  id: string;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

const resolveValues = zodResolver(clientFormSchema);

/** Edits `latestClient`, or creates a client with `initialPhone` when it is undefined. */
export function useClientForm(
  latestClient: Client | undefined,
  initialPhone: string | undefined,
): ClientForm {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [client] = useState(latestClient);
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState, reset } = useForm<
    ClientFormValues,
    unknown,
    ParsedValues
  >({
    resolver: (values, context, options) =>
      resolveValues(resetCompanyValues(values, client), context, options),
    defaultValues: buildClientFormValues(client, initialPhone),
  });
  const draft = useFormDraft(
    { control, reset },
    { formName: 'client', record: client, schema: clientFormSchema },
  );
  const id = client?.id ?? draft.id;
  const exitForm = useFormExit(formState.isDirty, draft.clearDraft);

  function saveClient(values: ParsedValues): Promise<boolean> {
    const fields = buildClientFields(values);
    if (!client) {
      return enqueueOperation(createClientOperation, { ...fields, id });
    }

    return enqueueOperation(updateClientOperation, {
      id,
      changed_fields: pickClientChanges(fields, client),
      base_revision: draft.baseRevision,
    });
  }

  function openNewClientCard(): void {
    navigation.dispatch(StackActions.replace('ClientCard', { clientId: id }));
  }

  const submitForm = useFormSubmit(handleSubmit, saveClient, () =>
    exitForm(client ? undefined : openNewClientCard),
  );

  return { control, id, draftOffer: draft.offer, submitForm };
}
