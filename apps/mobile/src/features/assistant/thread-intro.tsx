import { EXAMPLE_QUESTIONS } from '@expense-tracker/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, IconTile, SPACING } from '../../ui';
import { QuestionList } from './question-list';

export function ThreadIntro({ canAsk, onAsk }: { canAsk: boolean; onAsk: (question: string) => void }): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<IconTile icon={Sparkles} size={72} />}
        title="What would you like to know?"
        message="Every answer is added up from your own transactions."
      />
      <QuestionList questions={EXAMPLE_QUESTIONS} isDisabled={!canAsk} onAsk={onAsk} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.small },
});
