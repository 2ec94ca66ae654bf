import { ASSISTANT_DISCLAIMER, EXAMPLE_QUESTIONS, hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  Banner,
  Column,
  ConfirmSheet,
  IconButton,
  MessageComposer,
  Screen,
  ScreenFrame,
  SPACING,
  TabHeader,
  Text,
  useSheet,
} from '../../ui';
import { OfflineBanner } from '../account/offline-banner';
import { usePlan } from '../account/use-account';
import { LockedFeature } from '../charts/locked-feature';
import { ExchangeList } from './exchange-list';
import { ReplySkeleton } from './exchange-view';
import { QuestionList } from './question-list';
import { ThreadIntro } from './thread-intro';
import { useThread } from './use-thread';

function Disclaimer(): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {ASSISTANT_DISCLAIMER}
    </Text>
  );
}

/** Holds the typed text, so that a keystroke does not render the thread. */
function QuestionComposer({ canAsk, onAsk }: { canAsk: boolean; onAsk: (question: string) => void }): ReactNode {
  const [text, setText] = useState('');

  function sendQuestion(question: string): void {
    setText('');
    // The keyboard would cover most of the answer.
    Keyboard.dismiss();
    onAsk(question);
  }

  return (
    <MessageComposer
      label="Question"
      placeholder="Ask about your money"
      value={text}
      onChangeText={setText}
      onSend={sendQuestion}
      isSendDisabled={!canAsk}
    />
  );
}

function ProAssistant(): ReactNode {
  const { exchanges, isLoading, hasLoadFailed, canSend, askQuestion, clearThread, reloadThread } = useThread();
  const clearSheet = useSheet();
  const hasExchanges = exchanges.length > 0;
  const clearButton = (
    <IconButton icon={Trash} label="Clear conversation" isDisabled={!canSend} onPress={clearSheet.openSheet} />
  );
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <TabHeader title="Assistant" action={hasExchanges && clearButton} />
        <Column isFlexible>
          {isLoading && (
            <Column style={styles.loading}>
              <ReplySkeleton label="Loading the conversation" />
            </Column>
          )}
          {hasExchanges && <ExchangeList exchanges={exchanges} canAsk={canSend} onAsk={askQuestion} />}
          {!isLoading && !hasExchanges && <ThreadIntro canAsk={canSend} onAsk={askQuestion} />}
        </Column>
        <Column gap="small" style={styles.footer}>
          <OfflineBanner />
          {hasLoadFailed && (
            <Banner
              icon={RefreshCw}
              tone="warning"
              message="Couldn't load earlier questions. Tap to retry."
              onPress={reloadThread}
            />
          )}
          <QuestionComposer canAsk={canSend} onAsk={askQuestion} />
          <Disclaimer />
        </Column>
      </KeyboardAvoidingView>
      <ConfirmSheet
        title="Clear this conversation?"
        message="Your questions and their answers will be deleted. Your transactions stay as they are."
        confirmLabel="Clear"
        onConfirm={clearThread}
        {...clearSheet.control}
      />
    </ScreenFrame>
  );
}

export function AssistantScreen(): ReactNode {
  if (hasProAccess(usePlan())) {
    return <ProAssistant />;
  }
  return (
    <Screen header={<TabHeader title="Assistant" />}>
      <LockedFeature
        title="Just ask"
        message="Get exact answers about your spending, income and budgets, with the transactions behind each one."
      />
      <Disclaimer />
      <QuestionList questions={EXAMPLE_QUESTIONS} onAsk={() => router.navigate('/paywall')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  loading: { paddingHorizontal: SPACING.margin },
  // The "+" button rises above the tab bar.
  footer: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small, paddingBottom: SPACING.margin + 2 },
});
