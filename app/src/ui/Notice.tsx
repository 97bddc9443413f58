import type { ReactNode } from 'react';
import { TONE_COLORS, useThemeColors, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  tone: Tone;
  title?: string;
  icon?: IconComponent;
  /** An amount on the right of the title. */
  value?: string;
  message?: string;
  children?: ReactNode;
}

export function Notice({ tone, title, icon, value, message, children }: Props): ReactNode {
  const colors = useThemeColors();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'error' || tone === 'warning';

  return (
    <Card
      style={{
        backgroundColor: colors[background],
        borderColor: colors[isAlert ? foreground : background],
      }}
    >
      {!!title && (
        <Row role={isAlert ? 'alert' : undefined}>
          {icon && <Icon icon={icon} size={20} color={foreground} />}
          <Text fill variant="strong" color={foreground}>
            {title}
          </Text>
          {!!value && (
            <Text variant="amount" color={foreground}>
              {value}
            </Text>
          )}
        </Row>
      )}
      {!!message && <Text>{message}</Text>}
      {children}
    </Card>
  );
}
