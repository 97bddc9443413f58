import {
  GROUP_ROLES,
  groupOverrideSchema,
  type GroupOverride,
  type RowGroup,
} from '@domkrat/core/imports/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormChipField, FormTextField, Sheet } from '../../../ui';
import { GROUP_ROLE_LABELS } from '../model/importLabels';

const ROLE_OPTIONS = GROUP_ROLES.map((value) => ({ value, label: GROUP_ROLE_LABELS[value] }));

interface Props {
  group: RowGroup;
  onSave: (override: GroupOverride) => void;
  onClose: () => void;
}

export function GroupSheet({ group: { name, role }, onSave, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupOverrideSchema),
    defaultValues: { name, role },
    shouldUnregister: true,
  });
  const isCategory = useWatch({ control, name: 'role' }) === 'category';

  return (
    <Sheet
      title={name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Готово" size="large" onPress={() => handleSubmit(onSave)()} />}
    >
      <FormChipField
        control={control}
        name="role"
        label="Что в этой строке"
        options={ROLE_OPTIONS}
      />
      {isCategory && <FormTextField control={control} name="name" label="Название категории" />}
    </Sheet>
  );
}
