import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState, type ReactNode } from 'react';
import { Button, ListCard, ListRow, Sheet, Text } from '../../../ui';
import { useDispatcherLink } from '../hooks/useDispatcherLink';

const TITLE = 'Страница для диспетчера';

export function DispatcherLinkCard({ clientId }: { clientId: string }): ReactNode {
  const { hasLink, isIssuing, shareLink, revokeLink } = useDispatcherLink(clientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={LinkIcon}
          iconTone={hasLink ? 'success' : 'neutral'}
          title={TITLE}
          subtitle={hasLink ? 'Ссылка действует' : 'Статусы, согласование, счета'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>

      {isSheetOpen && (
        <Sheet
          title={TITLE}
          footer={
            <Button
              label="Отправить ссылку"
              size="large"
              icon={ShareNetworkIcon}
              isLoading={isIssuing}
              onPress={shareLink}
            />
          }
          onClose={() => setIsSheetOpen(false)}
        >
          <Text>
            По ссылке видны автомобили в работе, счета, долг и расходы по каждой машине. Закупочных
            цен и других клиентов там нет.
          </Text>
          <Text color="secondary">
            Любой, у кого есть ссылка, может согласовать работы. Если диспетчер сменился, отзовите
            её.
          </Text>
          {hasLink && (
            <Button label="Отозвать ссылку" variant="destructiveText" onPress={revokeLink} />
          )}
        </Sheet>
      )}
    </>
  );
}
