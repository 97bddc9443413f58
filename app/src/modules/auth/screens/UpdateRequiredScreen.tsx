import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { ReactNode } from 'react';
import { APP_VERSION } from '../../../api/appVersion';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { showErrorToast } from '../../../stores/toastStore';
import { Button, Notice } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';

export function UpdateRequiredScreen(): ReactNode {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  async function retrySync(): Promise<void> {
    await sync.refreshCache();

    const { syncError } = sync.store.getState();
    if (syncError) showErrorToast(syncError);
  }

  return (
    <SignInLayout
      title="Обновите приложение"
      description={`Версия ${APP_VERSION} устарела. Установите новую из магазина приложений, чтобы продолжить работу.`}
    >
      <Notice
        tone="brand"
        icon={CloudArrowUpIcon}
        title="Не удаляйте приложение"
        message="Неотправленные правки, фото и оплаты хранятся на этом телефоне и после обновления останутся на месте."
      />
      <Button
        label="Проверить снова"
        size="large"
        isLoading={isRunning}
        onPress={() => runAction(retrySync)}
      />
    </SignInLayout>
  );
}
