import type { ReactNode } from 'react';
import { isDefiniteRejection } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { Notice } from '../../../ui';

export function ImportErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!error) {
    return null;
  }

  const message = getErrorMessage(error);
  return isDefiniteRejection(error) ? (
    <Notice tone="error" title="Файл не загружен" message={message} />
  ) : (
    <Notice
      tone="warning"
      title="Загрузка прервалась"
      message={`${message} Повторная загрузка не создаст дублей.`}
    />
  );
}
