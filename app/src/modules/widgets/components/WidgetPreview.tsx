import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { CurrencyRubIcon } from 'phosphor-react-native/src/icons/CurrencyRub';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import type { WidgetEntry, WidgetKind } from '../../../device/widgetAdapter';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { Column, FigureText, Icon, Row, Text, type IconComponent } from '../../../ui';
import { WIDGET_TITLES } from '../model/widgetLabels';

const WIDGET_ICONS: Record<WidgetKind, IconComponent> = {
  revenue: CurrencyRubIcon,
  orders: WrenchIcon,
  till: CashRegisterIcon,
};

/** Takes an equal share of its row. */
export function WidgetPreview({
  kind,
  entry,
}: {
  kind: WidgetKind;
  entry: WidgetEntry;
}): ReactNode {
  const styles = useStyles();
  const { value, detail } = entry[kind];

  return (
    <Column
      fill
      gap={12}
      justify="space-between"
      accessible
      aria-label={`${WIDGET_TITLES[kind]}: ${value}, ${detail}`}
      style={styles.widget}
    >
      <Row gap={6}>
        <Icon icon={WIDGET_ICONS[kind]} size={16} color="onBandSecondary" />
        <Text fill variant="caption" color="onBandSecondary">
          {WIDGET_TITLES[kind]}
        </Text>
      </Row>
      <Column>
        <FigureText variant="display" color="onBand">
          {value}
        </FigureText>
        <Text variant="detail" color="onBand">
          {detail}
        </Text>
      </Column>
      <Text variant="footnote" color="onBandSecondary">
        {entry.updateLabel}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  widget: { padding: 14, borderRadius: CORNER_RADII.band, backgroundColor: colors.band },
}));
