import { joinDetails } from '@domkrat/core/common/joinDetails';
import { findCurrentAcknowledgement } from '@domkrat/core/knowledge/acknowledgements';
import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useSession } from '../../../session/SessionContext';
import { useInterruptionLock } from '../../../stores/interruptionStore';
import { useHasPermission, useRow, useRows } from '../../../sync/useCache';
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
import { useAcknowledgeDoc } from '../hooks/useAcknowledgeDoc';
import { listPhotoIds } from '../model/docFormValues';
import { getDocKindLabels } from '../model/docLabels';
import { getSectionTitle } from '../model/docSearch';

function AcknowledgementFooter({ doc }: { doc: Doc }): ReactNode {
  const acknowledgeDoc = useAcknowledgeDoc(doc);
  const [openedVersion] = useState(doc.version);

  return (
    <>
      {doc.version !== openedVersion && (
        <Notice tone="warning" message="Регламент только что изменили. Прочитайте его ещё раз." />
      )}
      <Button label="Ознакомлен" size="large" onPress={acknowledgeDoc} />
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
      title={getDocKindLabels(doc.kind).name}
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
