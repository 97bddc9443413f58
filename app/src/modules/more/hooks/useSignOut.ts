import { compact } from 'es-toolkit';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import { useUnsentPhotos } from '../../media/hooks/useUnsentPhotos';
import { useOrganisationList } from '../../organisations/hooks/useOrganisationList';
import { describeUnsentEdits } from '../../organisations/model/organisationLabels';

/** Returns a handler that asks for confirmation, with a warning about unsent edits and photos. */
export function useSignOut(): () => Promise<void> {
  const { sync, signOut } = useSession();
  const photoCount = useUnsentPhotos().length;
  const { data: organisations = [] } = useOrganisationList();

  return async () => {
    const { operations, unconfirmedWrites } = sync.store.getState();
    const unsentCount =
      operations.filter(({ status }) => status !== 'accepted').length + unconfirmedWrites.length;
    const unsentText = compact([
      unsentCount > 0 && `правок: ${unsentCount}`,
      photoCount > 0 && `фото: ${photoCount}`,
    ]).join(', ');
    const warningText = compact([
      unsentText && `Не отправлено ${unsentText}.`,
      describeUnsentEdits(organisations),
    ]).join(' ');

    const isConfirmed = await requestConfirmation({
      title: 'Выйти из приложения?',
      message: warningText
        ? `${warningText} Они останутся на этом телефоне и уйдут на сервер, только когда вы снова войдёте.`
        : 'Для входа понадобится новый код.',
      confirmLabel: 'Выйти',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut().catch(showErrorToast);
    }
  };
}
