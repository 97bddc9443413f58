import { IMPORT_ENTITY_TYPES } from '@domkrat/core/imports/fields';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollContent, StackScreen, Text } from '../../../ui';
import { CompletedStep } from '../components/CompletedStep';
import { EntityCard } from '../components/EntityCard';
import { GroupsStep } from '../components/GroupsStep';
import { ImportErrorNotice } from '../components/ImportErrorNotice';
import { MappingStep } from '../components/MappingStep';
import { PreviewStep } from '../components/PreviewStep';
import { UploadProgress } from '../components/UploadProgress';
import { useFileImport } from '../hooks/useFileImport';

export function ImportScreen(): ReactNode {
  const fileImport = useFileImport();
  const { step, runningUpload, error, pickFile, closeStep } = fileImport;

  usePreventRemove(step.name !== 'start' && !runningUpload, closeStep);

  if (runningUpload) {
    return <UploadProgress upload={runningUpload} />;
  }
  if (step.name === 'mapping') {
    return <MappingStep fileImport={fileImport} attempt={step.attempt} layout={step.layout} />;
  }
  if (step.name === 'preview') {
    return <PreviewStep fileImport={fileImport} attempt={step.attempt} result={step.result} />;
  }
  if (step.name === 'groups') {
    return (
      <GroupsStep fileImport={fileImport} attempt={step.attempt} groups={step.result.groups} />
    );
  }
  if (step.name === 'completed') {
    return <CompletedStep attempt={step.attempt} result={step.result} onClose={closeStep} />;
  }

  return (
    <StackScreen title="Импорт и экспорт">
      <ScrollContent>
        <ImportErrorNotice error={error} />
        <Text color="secondary">
          Подойдёт таблица из Excel или 1С как есть. Перед загрузкой покажем, что добавится и что
          изменится.
        </Text>
        {IMPORT_ENTITY_TYPES.map((entityType) => (
          <EntityCard
            key={entityType}
            entityType={entityType}
            onImport={() => pickFile(entityType)}
          />
        ))}
        <Text variant="detail" color="secondary" align="center">
          XLSX, XLS или CSV до 20 МБ и 100 000 строк
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
