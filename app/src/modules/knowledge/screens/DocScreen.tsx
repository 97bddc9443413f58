import { joinDetails } from '@domkrat/core/common/joinDetails';
import { findCurrentAcknowledgement } from '@domkrat/core/knowledge/acknowledgements';
import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useSession } from '../../../session/SessionContext';
import { useInterruptionLock } from '../../../stores/interruptionStore';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission, useRow, useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  Column,
  MissingRecordScreen,
  Notice,
  ScrollContent,
  StackScreen,
  Text,
} from '../../../ui';
import { AcknowledgementsCard } from '../components/AcknowledgementsCard';
import { DocActionMenu } from '../components/DocActionMenu';
import { DocContent } from '../components/DocContent';
import { listPhotoIds } from '../model/docFormValues';
import { DOC_KIND_LABELS } from '../model/docLabels';
import { getSectionTitle } from '../model/docSearch';
import { acknowledgeDocOperation } from '../services/docRequests';

function AcknowledgementFooter({ doc }: { doc: Doc }): ReactNode {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { runAction } = useAsyncAction();
  const [openedVersion] = useState(doc.version);

  async function acknowledgeDoc(): Promise<void> {
    const payload = { id: randomUUID(), doc_id: doc.id, version: doc.version };
    if (await enqueueOperation(acknowledgeDocOperation, payload)) {
      showToast('success', 'Ознакомление отмечено');
      navigation.goBack();
    }
  }

  return (
    <>
      {doc.version !== openedVersion && (
        <Notice tone="warning" message="Регламент только что изменили. Прочитайте его ещё раз." />
      )}
      <Button label="Ознакомлен" size="large" onPress={() => runAction(acknowledgeDoc)} />
    </>
  );
}

export function DocScreen(): ReactNode {
  const { employeeId } = useSession();
  const doc = useRow('docs', useRouteParams('Doc').docId);
  const author = useRow('employees', doc?.updated_by);
  const acknowledgements = useRows('acknowledgements');
  const canEdit = useHasPermission('knowledge.edit');
  const formatDateTime = useDateTimeFormatter();
  useInterruptionLock(useIsFocused());
  if (!doc) {
    return <MissingRecordScreen title="База знаний" />;
  }

  const acknowledgement = findCurrentAcknowledgement(doc, acknowledgements, employeeId);

  return (
    <StackScreen
      title={DOC_KIND_LABELS[doc.kind].name}
      subtitle={getSectionTitle(doc)}
      actions={canEdit && <DocActionMenu doc={doc} />}
      footer={
        doc.requires_ack && !acknowledgement && <AcknowledgementFooter key={doc.id} doc={doc} />
      }
    >
      <ScrollContent>
        {canEdit && doc.requires_ack && <AcknowledgementsCard doc={doc} />}
        <DocContent
          title={doc.title}
          body={doc.body}
          photoIds={listPhotoIds(doc)}
          videoIds={doc.video_ids}
        />
        <Column gap={4}>
          <Text variant="detail" color="secondary">
            {joinDetails([`Обновлено ${formatDateTime(doc.updated_at)}`, author?.name])}
          </Text>
          {acknowledgement && (
            <Text variant="detail" color="success">
              Вы ознакомились {formatDateTime(acknowledgement.at)}
            </Text>
          )}
        </Column>
      </ScrollContent>
    </StackScreen>
  );
}
