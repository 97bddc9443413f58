import { formatMoney } from '@domkrat/core/common/numberFormat';
import { PAYMENT_METHOD_LABELS, type TenderMethod } from '@domkrat/core/payments/schemas';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Column, FigureText, Row, Text } from '../../../ui';
import { METHOD_ICONS } from '../../payments/components/checkout/MethodTiles';
import type { PricedSale } from '../model/pricedSale';

/** The payment sheet offers the other methods. */
const FREQUENT_METHODS = ['cash', 'card', 'fps'] as const;
const MIN_WIDTH_WITH_ICONS = 385;

interface Props {
  sale: PricedSale;
  onSelectMethod: (method: TenderMethod) => void;
}

export function SaleFooter({ sale, onSelectMethod }: Props): ReactNode {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const totalText = formatMoney(sale.total);

  return (
    <>
      <Row accessible aria-label={`Итого: ${totalText}`}>
        <Text variant="rowTitle">Итого</Text>
        <Column fill>
          <FigureText variant="display" align="right">
            {totalText}
          </FigureText>
        </Column>
      </Row>
      <Row wrap>
        {FREQUENT_METHODS.map((method) => (
          <Button
            key={method}
            fill
            label={PAYMENT_METHOD_LABELS[method]}
            icon={hasIcons ? METHOD_ICONS[method] : undefined}
            size="large"
            isDisabled={sale.entries.length === 0}
            onPress={() => onSelectMethod(method)}
          />
        ))}
      </Row>
    </>
  );
}
