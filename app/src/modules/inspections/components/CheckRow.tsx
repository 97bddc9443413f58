import { joinDetails } from '@domkrat/core/common/joinDetails';
import { CHECK_STATUS_LABELS, formatMeasurement } from '@domkrat/core/inspections/report';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Badge, Column, PressableView, Row, Text, useIsLargeText } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { useCheckRepair } from '../hooks/useCheckRepair';
import { useCheckWrites, type CheckWithInspection } from '../hooks/useCheckWrites';
import { STATUS_TONES } from '../model/statusAppearance';
import { CheckSheet } from './CheckSheet';
import { FindingActions } from './FindingActions';
import { StatusButtons } from './StatusButtons';

interface Props extends CheckWithInspection {
  previousResultText: string | undefined;
  canEdit: boolean;
  canRecommend: boolean;
}

export function CheckRow({
  previousResultText,
  canEdit,
  canRecommend,
  ...target
}: Props): ReactNode {
  const { check } = target;
  const { saveFields, removePhoto } = useCheckWrites(target);
  const [isSheetOpen, setIsSheetOpen] = useState(useCheckRepair(check.id).hasFields);
  const isLargeText = useIsLargeText();

  const measurementPrompt = canEdit && check.measurement_unit !== '' && '+\u00A0Замер';
  const detail = joinDetails([formatMeasurement(check) ?? measurementPrompt, check.comment]);

  return (
    <Column gap={8} style={styles.container}>
      <Row wrap={isLargeText} justify="flex-end">
        <PressableView
          disabled={!canEdit}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.label, isLargeText && styles.fullWidth]}
        >
          <Text variant="rowTitle">{check.name}</Text>
          {detail !== '' && (
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          )}
          {!!previousResultText && (
            <Text variant="detail" color="secondary">
              {previousResultText}
            </Text>
          )}
        </PressableView>
        {canEdit ? (
          <StatusButtons check={check} onSelect={(status) => saveFields({ status })} />
        ) : (
          <Badge
            label={getEnumEntry(CHECK_STATUS_LABELS, check.status, 'Другая отметка')}
            tone={getEnumEntry(STATUS_TONES, check.status, STATUS_TONES.unchecked)}
          />
        )}
      </Row>
      {check.photos.length > 0 && (
        <PhotoStrip photoIds={check.photos} onRemove={canEdit ? removePhoto : undefined} />
      )}
      <FindingActions {...target} canRecommend={canRecommend} />
      {isSheetOpen && (
        <CheckSheet
          {...target}
          previousResultText={previousResultText}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 10 },
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fullWidth: { minWidth: '100%' },
});
