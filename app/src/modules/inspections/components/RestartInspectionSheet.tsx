import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { OptionSheet } from '../../../ui';
import { useRepairedTemplateId, useStartInspection } from '../hooks/useStartInspection';

/** Repeats a rejected start with the current version of a template. Otherwise renders nothing. */
export function RestartInspectionSheet({ orderId }: { orderId: string }): ReactNode {
  const [rejectedTemplateId, setRejectedTemplateId] = useState(useRepairedTemplateId(orderId));
  const startInspection = useStartInspection(orderId);
  const templates = sortByName(useRows('inspection_templates')).filter(
    ({ id, archived }) => !archived || id === rejectedTemplateId,
  );

  function selectTemplate(templateId: string): unknown {
    const template = templates.find(({ id }) => id === templateId);
    return template && startInspection(template);
  }

  return (
    rejectedTemplateId !== undefined && (
      <OptionSheet
        title="Повторить осмотр"
        options={templates.map(({ id, name }) => ({
          value: id,
          label: name,
          description: id === rejectedTemplateId ? 'Ваши отметки сохранятся' : 'Без ваших отметок',
        }))}
        onSelect={selectTemplate}
        onClose={() => setRejectedTemplateId(undefined)}
      />
    )
  );
}
