import { exemptionReasonSchema } from '@domkrat/core/marking/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, Chip, FormTextField, Notice, Row, Sheet, Text } from '../../../ui';

const formSchema = z.object({ reason: exemptionReasonSchema });

interface Props {
  title: string;
  message: string;
  commonReasons: string[];
  submitLabel: string;
  errorMessage?: string;
  /** Resolves to false on failure. */
  saveReason: (reason: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for the reason of an audited decision about a receipt. */
export function ReasonSheet({
  title,
  message,
  commonReasons,
  submitLabel,
  errorMessage,
  saveReason,
  onClose,
}: Props): ReactNode {
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const submitForm = useFormSubmit(handleSubmit, ({ reason }) => saveReason(reason), onClose);

  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button
          label={submitLabel}
          size="large"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <Text color="secondary">{message}</Text>
      <FormTextField control={control} name="reason" label="Причина" />
      <Row wrap>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      {!!errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
