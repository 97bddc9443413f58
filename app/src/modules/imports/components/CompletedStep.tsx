import type { ImportResult } from '@domkrat/core/imports/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { Button, Notice, StackScreen } from '../../../ui';
import type { ImportAttempt } from '../hooks/useFileImport';
import { ResultList } from './ResultList';

interface Props {
  attempt: ImportAttempt;
  result: ImportResult;
  onClose: () => void;
}

export function CompletedStep({ attempt: { file, options }, result, onClose }: Props): ReactNode {
  const message =
    result.rejected_count > 0
      ? 'Исправьте строки с ошибками и загрузите файл ещё раз: дублей не будет.'
      : undefined;

  return (
    <StackScreen
      title="Итоги загрузки"
      subtitle={file.name}
      footer={<Button label="Готово" size="large" onPress={onClose} />}
    >
      <ResultList
        entityType={options.entity_type}
        result={result}
        header={
          <Notice tone="success" icon={CheckCircleIcon} title="Файл загружен" message={message} />
        }
      />
    </StackScreen>
  );
}
