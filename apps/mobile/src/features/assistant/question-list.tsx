import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { Icon, ListRow, RowGroup } from '../../ui';

type QuestionListProps = { questions: readonly string[]; isDisabled?: boolean; onAsk: (question: string) => void };

/** Whole questions, each asked with one tap. */
export function QuestionList({ questions, isDisabled = false, onAsk }: QuestionListProps): ReactNode {
  return (
    <RowGroup>
      {questions.map((question) => (
        <ListRow
          key={question}
          title={question}
          titleColor={isDisabled ? 'textSecondary' : 'text'}
          trailing={<Icon icon={ArrowUpRight} color="textSecondary" size={18} />}
          disabled={isDisabled}
          onPress={() => onAsk(question)}
        />
      ))}
    </RowGroup>
  );
}
