import type { Call } from '@domkrat/core/telephony/schemas';
import { PhoneIncomingIcon } from 'phosphor-react-native/src/icons/PhoneIncoming';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRows } from '../../../sync/useCache';
import { CORNER_RADII, createStylesHook, FLOATING_SHADOW, SCREEN_PADDING } from '../../../theme';
import { Column, IconButton, IconTile, Row, Text } from '../../../ui';
import { dismissCall, useIncomingCall } from '../hooks/useIncomingCall';
import { findCaller, formatCallerPhone } from '../model/callers';
import { CallerActions } from './CallerActions';
import { CallerVehicles } from './CallerVehicles';

const EDGE_MARGIN = 8;

function IncomingCallCard({ call, onDismiss }: { call: Call; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const client = findCaller(useRows('clients'), call);

  return (
    <Animated.View
      role="alert"
      aria-label="Входящий звонок"
      aria-live="polite"
      entering={FadeInUp.duration(220)}
      style={[styles.card, { top: insets.top + EDGE_MARGIN }]}
    >
      <Row gap={12}>
        <IconTile icon={PhoneIncomingIcon} tone="success" size={48} />
        <Column fill>
          <Text variant="caption" color="success">
            {call.status === 'ringing' ? 'Входящий звонок' : 'Идёт разговор'}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {client?.name ?? formatCallerPhone(call)}
          </Text>
          {!!(call.phone ?? call.phone_suffix) && (
            <Text variant="detail" color="secondary">
              {client ? formatCallerPhone(call) : 'Номера нет в базе'}
            </Text>
          )}
        </Column>
        <IconButton icon={XIcon} label="Скрыть звонок" onPress={onDismiss} />
      </Row>
      {client && <CallerVehicles clientId={client.id} onNavigate={onDismiss} />}
      <CallerActions phone={call.phone} client={client} onNavigate={onDismiss} />
    </Animated.View>
  );
}

/** Floats above the current screen without blocking it, until the call ends or is dismissed. */
export function IncomingCallOverlay(): ReactNode {
  const call = useIncomingCall();

  return (
    call && <IncomingCallCard key={call.id} call={call} onDismiss={() => dismissCall(call.id)} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    position: 'absolute',
    left: EDGE_MARGIN,
    right: EDGE_MARGIN,
    gap: 14,
    padding: SCREEN_PADDING,
    borderRadius: CORNER_RADII.band,
    borderWidth: 1,
    borderColor: colors.success,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
