import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** Small text buttons on the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap={action ? 0 : 8} style={!!action && styles.withAction}>
      <Row>
        <Text fill variant="label" color="secondary" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      <Column gap={10}>{children}</Column>
    </Column>
  );
}

// The action's touch target is taller than the title and replaces the gaps around it.
const styles = StyleSheet.create({ withAction: { marginTop: -10 } });
