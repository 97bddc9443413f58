import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { ImportProgress } from '@domkrat/core/imports/schemas';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../../../theme';
import { Card, ProgressBar, Row, ScrollContent, StackScreen, Text } from '../../../ui';
import type { RunningUpload } from '../hooks/useFileImport';
import { useImportProgress } from '../hooks/useImportProgress';

function describeProgress(
  sentFraction: number,
  progress: ImportProgress | undefined,
): { title: string; fraction?: number } {
  if (progress?.total_count) {
    const { written_count, total_count } = progress;
    return {
      title: `Записано ${formatNumber(written_count)} из ${formatNumber(total_count)}`,
      fraction: written_count / total_count,
    };
  }
  return sentFraction < 1
    ? { title: 'Отправляем файл', fraction: sentFraction }
    : { title: 'Проверяем строки' };
}

export function UploadProgress({ upload }: { upload: RunningUpload }): ReactNode {
  const { file, options, sentFraction } = upload;
  const colors = useThemeColors();

  const progress = useImportProgress(upload);
  const { title, fraction } = describeProgress(sentFraction, progress);

  return (
    <StackScreen title={options.dry_run ? 'Проверка файла' : 'Загрузка'} subtitle={file.name}>
      <ScrollContent isRefreshable={false}>
        <Card gap={12}>
          <Row>
            <Text fill variant="heading">
              {title}
            </Text>
            <ActivityIndicator color={colors.accent} aria-hidden />
          </Row>
          {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
          <Text variant="detail" color="secondary">
            {options.dry_run
              ? 'Пока ничего не меняем: сначала покажем, что получится.'
              : 'Остальные сотрудники могут работать как обычно.'}
          </Text>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
