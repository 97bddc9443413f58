import { MAX_REPLY_LENGTH } from '@domkrat/core/messages/conversationSchemas';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, useThemeColors } from '../../../theme';
import { Icon, PressableView, Row } from '../../../ui';
import { useFieldStyles } from '../../../ui/fields/FieldFrame';
import { PlainInput } from '../../../ui/fields/PlainInput';
import type { ReplyForm } from '../hooks/useReplyForm';

const BUTTON_SIZE = 50;

export function ReplyField({
  form: { text, setText, sendReply, isSending },
}: {
  form: ReplyForm;
}): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useThemeColors();
  const isEmpty = text.trim() === '';

  return (
    <Row align="flex-end">
      <View style={[fieldStyles.box, styles.box]}>
        <PlainInput
          multiline
          aria-label="Сообщение"
          placeholder="Сообщение"
          maxLength={MAX_REPLY_LENGTH}
          value={text}
          onChangeText={setText}
          style={[styles.input, text === '' && styles.emptyInput]}
        />
      </View>
      <PressableView
        aria-label="Отправить сообщение"
        aria-busy={isSending}
        disabled={isEmpty || isSending}
        onPress={sendReply}
        style={[styles.button, isEmpty && styles.disabledButton]}
      >
        {isSending ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon icon={PaperPlaneRightIcon} color={isEmpty ? 'secondary' : 'onBrand'} />
        )}
      </PressableView>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { flex: 1 },
  input: { minHeight: 0, maxHeight: 140 },
  emptyInput: { maxHeight: BUTTON_SIZE },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  disabledButton: { backgroundColor: colors.inset },
}));
