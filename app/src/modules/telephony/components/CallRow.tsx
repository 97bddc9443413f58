import { joinDetails } from '@domkrat/core/common/joinDetails';
import { isMissedCall } from '@domkrat/core/telephony/calls';
import type { Call } from '@domkrat/core/telephony/schemas';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PhoneIncomingIcon } from 'phosphor-react-native/src/icons/PhoneIncoming';
import { PhoneOutgoingIcon } from 'phosphor-react-native/src/icons/PhoneOutgoing';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import type { Tone } from '../../../theme';
import {
  Button,
  CallButton,
  Column,
  ListCard,
  ListRow,
  Row,
  type IconComponent,
} from '../../../ui';
import { useCallReturn } from '../hooks/useCallReturn';
import { findCaller, formatCallerPhone } from '../model/callers';

interface Props {
  call: Call;
  needsReturn: boolean;
  onPress: () => void;
}

function getCallAppearance(call: Call): { label: string; icon: IconComponent; tone: Tone } {
  if (isMissedCall(call)) {
    return call.returned_at === null
      ? { label: 'Пропущен', icon: PhoneXIcon, tone: 'error' }
      : { label: 'Пропущен, перезвонили', icon: PhoneXIcon, tone: 'neutral' };
  }
  if (call.direction === 'in') {
    return { label: 'Входящий', icon: PhoneIncomingIcon, tone: 'success' };
  }
  return {
    label: call.status === 'missed' ? 'Не дозвонились' : 'Исходящий',
    icon: PhoneOutgoingIcon,
    tone: 'brand',
  };
}

function formatCallDuration(seconds: number): string {
  return seconds < 60 ? `${seconds}\u00A0с` : `${Math.round(seconds / 60)}\u00A0мин`;
}

export function CallRow({ call, needsReturn, onPress }: Props): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const client = findCaller(useRows('clients'), call);
  const { markReturned, isSending } = useCallReturn(call.id);
  const { label, icon, tone } = getCallAppearance(call);
  const subtitle = joinDetails([
    label,
    formatDateTime(call.started_at),
    call.status === 'answered' && formatCallDuration(call.duration_seconds),
  ]);

  return (
    <ListCard>
      <Row gap={0}>
        <Column fill>
          <ListRow
            icon={icon}
            iconTone={tone}
            title={client?.name ?? formatCallerPhone(call)}
            subtitle={subtitle}
            trailing={null}
            onPress={onPress}
          />
        </Column>
        {call.phone !== null && <CallButton phone={call.phone} />}
      </Row>
      {needsReturn && (
        <Button
          label="Уже перезвонили"
          variant="text"
          size="small"
          icon={CheckIcon}
          isLoading={isSending}
          onPress={markReturned}
        />
      )}
    </ListCard>
  );
}
