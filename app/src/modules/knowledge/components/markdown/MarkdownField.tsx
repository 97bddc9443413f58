import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { TextBIcon } from 'phosphor-react-native/src/icons/TextB';
import { TextHIcon } from 'phosphor-react-native/src/icons/TextH';
import { TextItalicIcon } from 'phosphor-react-native/src/icons/TextItalic';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldFrame, IconButton, Row, type IconComponent } from '../../../../ui';
import { useFieldStyles } from '../../../../ui/fields/FieldFrame';
import { PlainInput } from '../../../../ui/fields/PlainInput';
import {
  toggleInlineFormat,
  toggleLineFormat,
  type EditorText,
  type TextSelection,
} from '../../model/textFormatting';

interface ToolbarAction {
  label: string;
  icon: IconComponent;
  formatText: (text: EditorText) => EditorText;
}

const TOOLBAR_ACTIONS: ToolbarAction[] = [
  {
    label: 'Подзаголовок',
    icon: TextHIcon,
    formatText: (text) => toggleLineFormat(text, 'heading'),
  },
  { label: 'Жирный', icon: TextBIcon, formatText: (text) => toggleInlineFormat(text, 'bold') },
  {
    label: 'Курсив',
    icon: TextItalicIcon,
    formatText: (text) => toggleInlineFormat(text, 'italic'),
  },
  {
    label: 'Список',
    icon: ListBulletsIcon,
    formatText: (text) => toggleLineFormat(text, 'bullets'),
  },
  { label: 'Шаги', icon: ListNumbersIcon, formatText: (text) => toggleLineFormat(text, 'numbers') },
  { label: 'Важно', icon: WarningIcon, formatText: (text) => toggleLineFormat(text, 'callout') },
];

interface Props {
  label: string;
  value: string;
  error: string | undefined;
  onChange: (markdown: string) => void;
}

export function MarkdownField({ label, value, error, onChange }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  const input = useRef<TextInput>(null);
  const selection = useRef<TextSelection>({ start: value.length, end: value.length });
  // A selection that is controlled during typing makes the caret jump on Android, so it is
  // controlled only from a toolbar action until the input's next event.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyAction({ formatText }: ToolbarAction): void {
    const result = formatText({ text: value, selection: selection.current });

    selection.current = result.selection;
    setRequestedSelection(result.selection);
    onChange(result.text);
    input.current?.focus();
  }

  return (
    <FieldFrame label={label} error={error} hint="Выделите текст и выберите оформление">
      <Row justify="space-between" role="toolbar">
        {TOOLBAR_ACTIONS.map((action) => (
          <IconButton
            key={action.label}
            icon={action.icon}
            label={action.label}
            onPress={() => applyAction(action)}
          />
        ))}
      </Row>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}>
        <PlainInput
          multiline
          aria-label={label}
          inputRef={(element) => {
            input.current = element ?? null;
          }}
          value={value}
          selection={requestedSelection}
          onChangeText={(text) => {
            setRequestedSelection(undefined);
            onChange(text);
          }}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            setRequestedSelection(undefined);
          }}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

// The text scrolls inside the input, which keeps the toolbar on screen above the keyboard.
const styles = StyleSheet.create({ input: { height: 220, lineHeight: 22 } });
