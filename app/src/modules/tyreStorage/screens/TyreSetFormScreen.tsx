import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { Button, MissingRecordScreen, ScrollContent, StackScreen } from '../../../ui';
import { formatSetNumber } from '../../tyreSets/model/tyreSetLabels';
import { TyreSetFields } from '../components/TyreSetFields';
import { useTyreSetForm } from '../hooks/useTyreSetForm';

function TyreSetForm({ tyreSet }: { tyreSet: TyreSet }): ReactNode {
  const { form, submitForm } = useTyreSetForm(tyreSet);

  return (
    <StackScreen
      title={`Комплект ${formatSetNumber(tyreSet)}`}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <TyreSetFields form={form} />
      </ScrollContent>
    </StackScreen>
  );
}

export function TyreSetFormScreen(): ReactNode {
  const tyreSet = useRow('tyre_sets', useRouteParams('TyreSetForm').tyreSetId);

  return tyreSet ? <TyreSetForm tyreSet={tyreSet} /> : <MissingRecordScreen title="Комплект шин" />;
}
