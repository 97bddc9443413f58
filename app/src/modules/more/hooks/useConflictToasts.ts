import truncate from 'es-toolkit/compat/truncate';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../stores/toastStore';
import type { ConflictDetails } from '../model/conflictDetails';
import { addConflictId, useConflictStore } from '../services/conflictStore';
import { useConflictActions, useConflicts } from './useConflicts';

function shortenValues(values: string[]): string {
  return truncate(values.join(', '), { length: 40, omission: '…' });
}

/** Shows each new conflict once. «Не отправлено» keeps it, with the whole values. */
export function useConflictToasts(): void {
  const conflicts = useConflicts();
  const { restoreValues } = useConflictActions();

  const announceConflict = useEffectEvent((conflict: ConflictDetails) => {
    const { id, subject, savedValues, replacedValues, isLoser, restoration } = conflict;
    const valueLines = [
      `Сохранено — ${shortenValues(savedValues)}`,
      `${isLoser ? 'У вас было' : 'Было'} — ${shortenValues(replacedValues)}`,
    ];

    addConflictId('announcedIds', id);
    showToast(
      'warning',
      isLoser ? 'Вашу правку заменили' : 'Вы заменили другую правку',
      [subject, ...(savedValues.length > 0 ? valueLines : [])].join('\n'),
      restoration && { label: 'Вернуть моё', onPress: () => restoreValues(conflict) },
    );
  });

  useEffect(() => {
    const { announcedIds } = useConflictStore.getState();
    for (const conflict of conflicts) {
      if (!announcedIds.includes(conflict.id)) announceConflict(conflict);
    }
  }, [conflicts]);
}
