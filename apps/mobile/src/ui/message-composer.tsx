import { MAX_MESSAGE_LENGTH } from '@expense-tracker/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { TextInput, type TextInputProps } from './text-input';
import { RADII, SPACING, useColors } from './theme';

type MessageComposerProps = Pick<TextInputProps, 'autoFocus' | 'label' | 'placeholder'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text, which is never empty. The caller clears `value`. */
  onSend: (text: string) => void;
  isSendDisabled?: boolean;
};

export function MessageComposer({ onSend, isSendDisabled = false, ...inputProps }: MessageComposerProps): ReactNode {
  const colors = useColors();
  const text = inputProps.value.trim();
  const canSend = text !== '' && !isSendDisabled;

  function sendMessage(): void {
    if (canSend) {
      onSend(text);
    }
  }

  return (
    <Row gap="tight" style={[styles.composer, { backgroundColor: colors.surface }]}>
      <TextInput
        enterKeyHint="send"
        maxLength={MAX_MESSAGE_LENGTH}
        onSubmitEditing={sendMessage}
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      <IconButton isActive icon={ArrowUp} label="Send" isDisabled={!canSend} onPress={sendMessage} />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { padding: 6, paddingLeft: SPACING.margin, borderRadius: RADII.pill },
  input: { flex: 1 },
});
