import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactNode } from 'react';
import { Button, Notice } from '../../../ui';

interface Props {
  isArchived: boolean;
  onChange: (isArchived: boolean) => unknown;
}

/** Applies at once, independently of the form's unsaved input. */
export function ArchiveButton({ isArchived, onChange }: Props): ReactNode {
  if (!isArchived) {
    return (
      <Button
        label="Убрать в архив"
        variant="destructiveText"
        icon={ArchiveIcon}
        onPress={() => onChange(true)}
      />
    );
  }

  return (
    <Notice
      tone="warning"
      icon={ArchiveIcon}
      title="В архиве"
      message="Не предлагается в новых заказах. Прежние заказы не меняются."
    >
      <Button
        label="Вернуть из архива"
        variant="outlined"
        size="small"
        icon={ArrowCounterClockwiseIcon}
        onPress={() => onChange(false)}
      />
    </Notice>
  );
}
