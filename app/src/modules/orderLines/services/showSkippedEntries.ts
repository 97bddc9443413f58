import { showToast } from '../../../stores/toastStore';
import type { PickerEntry } from '../../catalogue/model/pickerEntry';

export function showSkippedEntries({ skippedNames = [] }: PickerEntry): void {
  if (skippedNames.length > 0) {
    showToast('warning', 'Комплекс добавлен не полностью', `В архиве: ${skippedNames.join(', ')}`);
  }
}
