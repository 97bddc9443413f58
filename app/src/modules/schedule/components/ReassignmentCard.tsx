import { joinDetails } from '@domkrat/core/common/joinDetails';
import { hasNewTime } from '@domkrat/core/schedule/jobs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, CallButton, Card, Column, Notice, Row, Text } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import type { ReassignmentRow } from '../hooks/useReassignment';
import { useJobFormatter } from '../hooks/useSlotFormatter';

interface Props {
  row: ReassignmentRow;
  isDisabled: boolean;
  onMove: () => Promise<void>;
}

export function ReassignmentCard({ row, isDisabled, onMove }: Props): ReactNode {
  const { id, booking, change, isMoved } = row;
  const navigation = useNavigation();
  const formatJob = useJobFormatter();
  const { vehicleName, clientName, phone } = useBookingDescriber()(booking);
  const previousTexts = formatJob(change?.expected_slots ?? [booking]);
  const { timeText, resourceText } = formatJob(change?.slots ?? []);

  return (
    <Card gap={10}>
      <Row>
        <Column fill gap={2}>
          <Text variant="rowTitle">{joinDetails([vehicleName, clientName])}</Text>
          <Text
            variant="detail"
            color="secondary"
          >{`${previousTexts.timeText}\n${previousTexts.resourceText}`}</Text>
        </Column>
        {phone !== null && <CallButton phone={phone} />}
      </Row>
      {!change && <Notice tone="neutral" message="В ближайший месяц свободного механика нет." />}
      {change && hasNewTime(change) && (
        <Notice
          tone="warning"
          title={timeText}
          message={`${resourceText}\nВремя другое: позвоните клиенту`}
        />
      )}
      {change && !hasNewTime(change) && (
        <Notice tone="brand" title="В то же время свободен" message={resourceText} />
      )}
      <Row>
        <Button
          fill
          label="Открыть запись"
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('Booking', { bookingId: id })}
        />
        {change && (
          <Button
            fill
            label={isMoved ? 'Перенесена' : 'Перенести'}
            size="small"
            isDisabled={isMoved || isDisabled}
            onPress={onMove}
          />
        )}
      </Row>
    </Card>
  );
}
