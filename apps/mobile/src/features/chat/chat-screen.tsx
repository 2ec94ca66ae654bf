import { randomUUID } from 'expo-crypto';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  Banner,
  Column,
  MessageComposer,
  ScreenFrame,
  ScreenHeader,
  SPACING,
  useBottomPadding,
  UserBubble,
} from '../../ui';
import { useIsOffline } from '../account/use-account';
import { ModelAccessGate } from '../add/model-access-gate';
import { ChatExamples } from './chat-examples';
import { type ChatMessage, ChatReply } from './chat-reply';

/** The thread lasts as long as the screen. Its open drafts then wait on Home. */
export function ChatScreen(): ReactNode {
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding();
  const threadRef = useRef<ScrollView>(null);
  const [messages, setMessages] = useState<ChatMessage[]>([]);
  const [inputText, setInputText] = useState('');
  const hasMessages = messages.length > 0;

  function sendMessage(text: string): void {
    setMessages([...messages, { batchId: randomUUID(), text }]);
    setInputText('');
  }

  function scrollToLatest(): void {
    if (hasMessages) {
      threadRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ModelAccessGate
      title="Chat"
      description="Type a sentence, and it becomes a transaction."
      isInUse={hasMessages || inputText !== ''}
    >
      <ScreenFrame>
        <ScreenHeader exit="close" title="Chat" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={SPACING.gap - paddingBottom}
          style={styles.body}
        >
          <ScrollView
            ref={threadRef}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={scrollToLatest}
            onLayout={scrollToLatest}
            contentContainerStyle={styles.thread}
          >
            {!hasMessages && <ChatExamples onSelect={setInputText} />}
            {messages.map((message) => (
              <Fragment key={message.batchId}>
                <UserBubble text={message.text} />
                <ChatReply message={message} onEdit={() => setInputText(`${message.text} `)} />
              </Fragment>
            ))}
          </ScrollView>
          <Column gap="small" style={[styles.footer, { paddingBottom }]}>
            {isOffline && <Banner tone="warning" icon={CloudOff} message="Needs connection" />}
            <MessageComposer
              autoFocus
              label="Message"
              placeholder="What did you spend or earn?"
              value={inputText}
              onChangeText={setInputText}
              onSend={sendMessage}
              isSendDisabled={isOffline}
            />
          </Column>
        </KeyboardAvoidingView>
      </ScreenFrame>
    </ModelAccessGate>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  thread: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.tight },
  footer: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small },
});
