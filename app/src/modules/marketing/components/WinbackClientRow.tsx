import { formatDate, formatDayCount } from '@domkrat/core/common/dateFormat';
import { countDaysBetween, type LocalDate } from '@domkrat/core/common/localTime';
import type { WinbackClient } from '@domkrat/core/marketing/winbackSchemas';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { Column, Icon, IconButton, ListCard, PressableView, Row, Text } from '../../../ui';
import { SKIP_REASON_LABELS } from '../model/winbackLabels';

interface Props {
  client: WinbackClient;
  today: LocalDate;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export function WinbackClientRow({ client, today, isSelected, onToggle }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, name, last_visit_at, skip_reason } = client;

  const details = (
    <Column fill gap={2}>
      <Text variant="rowTitle">{name}</Text>
      {last_visit_at !== null && (
        <Text variant="detail" color="secondary">
          {formatDayCount(countDaysBetween(last_visit_at, today))} ·{' '}
          {formatDate(last_visit_at, today)}
        </Text>
      )}
      {skip_reason && (
        <Text variant="detail" color="warning">
          {getEnumEntry(SKIP_REASON_LABELS, skip_reason, 'Сейчас написать нельзя')}
        </Text>
      )}
    </Column>
  );

  return (
    <ListCard>
      <Row>
        {skip_reason ? (
          <View style={styles.option}>
            <Icon icon={ProhibitIcon} size={26} color="secondary" weight="light" />
            {details}
          </View>
        ) : (
          <PressableView
            role="checkbox"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onToggle(id)}
          >
            {isSelected ? (
              <Icon icon={CheckCircleIcon} size={26} color="brand" weight="fill" />
            ) : (
              <Icon icon={CircleIcon} size={26} color="secondary" />
            )}
            {details}
          </PressableView>
        )}
        <IconButton
          icon={CaretRightIcon}
          label={`Карточка клиента: ${name}`}
          onPress={() => navigation.navigate('ClientCard', { clientId: id })}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
