import { countStatuses } from '@domkrat/core/inspections/report';
import type { InspectionSummary } from '@domkrat/core/inspections/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useThemeColors } from '../../../theme';
import { Badge, Column, Row } from '../../../ui';
import { STATUS_TONES } from '../model/statusAppearance';

export function StatusSummary({ checks }: Pick<InspectionSummary, 'checks'>): ReactNode {
  const colors = useThemeColors();
  const counts = countStatuses(checks);
  // A lone unchecked badge keeps the height, so the first mark does not move the list.
  const badges = counts.filter(({ status }) => status !== 'unchecked' || counts.length === 1);

  return (
    <Column gap={8}>
      <Row gap={2} aria-hidden>
        {counts.map(({ status, checkCount }) => {
          const colorName =
            status === 'unchecked' ? 'border' : TONE_COLORS[STATUS_TONES[status]].foreground;
          return (
            <View
              key={status}
              style={[styles.segment, { flexGrow: checkCount, backgroundColor: colors[colorName] }]}
            />
          );
        })}
      </Row>
      <Row wrap gap={6}>
        {badges.map(({ status, label }) => (
          <Badge key={status} label={label} tone={STATUS_TONES[status]} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { height: 8, minWidth: 8, borderRadius: 4 } });
