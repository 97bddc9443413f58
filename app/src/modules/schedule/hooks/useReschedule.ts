import { reverseJobChange, type JobChange } from '@domkrat/core/schedule/jobs';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { buildRescheduleRequest } from '../services/scheduleRequests';
import { useLineReassignment } from './useLineReassignment';
import { useJobFormatter } from './useSlotFormatter';

interface Reschedule {
  /**
   * Saves the changes in one request, offers to reassign the orders' lines, and shows a toast with
   * `message` that undoes both. Resolves to false on failure.
   */
  applyChanges: (changes: JobChange[], message: string) => Promise<boolean>;
  isSending: boolean;
}

export function useReschedule({ requiresWorkingHours = false } = {}): Reschedule {
  const { sendWrite, isSending } = useOnlineWrite(buildRescheduleRequest);
  const undoWrite = useOnlineWrite(buildRescheduleRequest);
  const { offerReassignment } = useLineReassignment();
  const formatJob = useJobFormatter();

  async function applyChanges(changes: JobChange[], message: string): Promise<boolean> {
    if (!(await sendWrite({ changes, requires_working_hours: requiresWorkingHours }))) {
      return false;
    }

    const undoReassignment = await offerReassignment(changes);
    async function undoChanges(): Promise<void> {
      if (await undoWrite.sendWrite({ changes: changes.map(reverseJobChange) })) {
        await undoReassignment();
      }
    }

    const [change, secondChange] = changes;
    const texts = change && !secondChange ? formatJob(change.slots) : undefined;
    showToast('success', message, texts && `${texts.timeText}\n${texts.resourceText}`, {
      label: 'Вернуть',
      onPress: undoChanges,
    });
    return true;
  }

  return { applyChanges, isSending };
}
