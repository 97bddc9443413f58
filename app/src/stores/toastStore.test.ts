import { noop } from 'es-toolkit';
import { showToast, useToastStore } from './toastStore';

const undoAction = { label: 'Отменить', onPress: noop };

function listQueuedMessages() {
  return useToastStore.getState().toasts.map(({ message }) => message);
}

beforeEach(() => useToastStore.setState({ toasts: [] }));

describe('showToast', () => {
  it('replaces the previous toast and its action', () => {
    showToast('success', 'Перенесено на 10:00', undefined, undoAction);
    showToast('success', 'Перенесено на 11:00', undefined, undoAction);

    expect(listQueuedMessages()).toEqual(['Перенесено на 11:00']);
  });

  it('queues a success behind a warning', () => {
    showToast('warning', 'Остаток меньше нуля');
    showToast('success', 'Сохранено');

    expect(listQueuedMessages()).toEqual(['Остаток меньше нуля', 'Сохранено']);
  });

  it('keeps an undo action behind a later warning', () => {
    showToast('success', 'Сохранено', undefined, undoAction);
    showToast('warning', 'Остаток меньше нуля');

    expect(listQueuedMessages()).toEqual(['Остаток меньше нуля', 'Сохранено']);
  });

  it('shows an error ahead of a warning', () => {
    showToast('warning', 'Остаток меньше нуля');
    showToast('error', 'Нет связи');

    expect(listQueuedMessages()).toEqual(['Нет связи', 'Остаток меньше нуля']);
  });
});
